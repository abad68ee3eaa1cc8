// Opens the system share sheet with a coordinates link.
import { buildCoordinatesLink, type Coordinates } from '@throughline/shared';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { DROPPED_PIN_NAME } from '../helpers/places';

type ShareCoordinates = (target: Coordinates & { name?: string }) => void;

export function useShareCoordinates(): ShareCoordinates {
  const { serverUrl, shareText } = useServices();
  const showToast = useShowToast();

  return ({ lat, lon, name }) => {
    const label = name === DROPPED_PIN_NAME ? undefined : name;
    shareText(buildCoordinatesLink(serverUrl, { lat, lon, label })).catch(() =>
      showToast('Couldn’t open sharing')
    );
  };
}
