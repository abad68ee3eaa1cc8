// Reports the place of a marker tap or a long press on the map.
import { toCoordinates, type Place } from '@throughline/shared';
import { useMap } from '../context/MapContext';
import { createPin } from '../helpers/places';
import { usePageEvent } from './usePageEvent';

export function useMapSelection(onSelect: (place: Place) => void): void {
  const { store } = useMap();

  usePageEvent('markerTapped', ({ place }) => onSelect(place));
  usePageEvent('mapLongPressed', ({ point }) => {
    const droppedPin = createPin(toCoordinates(point));
    store.setState({ droppedPin });
    onSelect(droppedPin);
  });
}
