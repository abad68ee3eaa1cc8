// The state of the location and the signal, shown over the map.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { useDriveState } from '../../context/DriveContext';
import { useMap, useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import { describeNoSignal } from '../../helpers/corridorText';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { selectIsSearchingForGps } from '../../services/trip/driveState';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { MIN_SPACIOUS_SCREEN_HEIGHT } from './ManeuverBanner';

export function DriveNotices({
  isChangingStop,
}: {
  isChangingStop: boolean;
}): ReactNode {
  const { tw } = useTheme();
  const { requestPosition } = useMap();
  const isOnline = useMapState(state => state.isOnline);

  const isLocating = useMapState(state => state.isLocating);
  const {
    isLocationDenied,
    isLocationApproximate,
    isSearchingForGps,
    isOffRoute,
    hasPinnedPlace,
  } = useDriveState(state => ({
    isLocationDenied: state.isLocationDenied,
    isLocationApproximate: state.isLocationApproximate,
    isSearchingForGps: selectIsSearchingForGps(state),
    isOffRoute: state.progress.isOffRoute,
    hasPinnedPlace: state.trip.pinnedPlace !== null,
  }));

  // A short screen has room for this notice or the pinned place, not both.
  const hasRoom =
    useScreenLayout().height >= MIN_SPACIOUS_SCREEN_HEIGHT || !hasPinnedPlace;

  return (
    <>
      {isLocationDenied && (
        <Notice
          icon={LocateOff}
          text="Location is off. Allow it in your phone’s settings."
        >
          <Button
            label="Try again"
            variant="plain"
            isBusy={isLocating}
            onPress={requestPosition}
            style={tw`-my-2 -mr-2 min-h-14 px-2`}
          />
        </Notice>
      )}
      {!isLocationDenied && isSearchingForGps && (
        <Notice
          icon={Satellite}
          text={
            isLocationApproximate
              ? 'Searching for GPS. Check that Precise Location is on.'
              : 'Searching for GPS'
          }
        />
      )}
      {!isOnline && !isOffRoute && hasRoom && <NoSignalNotice />}
      {isChangingStop && <Notice text="Updating your route…" />}
    </>
  );
}

function NoSignalNotice(): ReactNode {
  const corridor = useMapState(state => state.corridor);
  const text = useDriveState(({ progress: { drive } }) =>
    describeNoSignal(drive.routeId, drive.distanceAlongM, corridor)
  );
  return <Notice icon={CloudOff} text={text} announcement="No signal" />;
}
