// Notes the longest stretch of the cached route that has no gas station.
import {
  formatDistance,
  METERS_PER_MILE,
  type Route,
} from '@throughline/shared';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useMapState } from '../../context/MapContext';
import { findLongestGasGap, MIN_GAS_GAP_M } from '../../helpers/stopsAhead';
import { useStopsAhead } from '../../hooks/useStopsAhead';
import { RouteNote } from './RouteNote';

/** More stations than any corridor holds, so that the scan reaches its end. */
const STATION_LIMIT = 5000;

export function GasGapNote({ route }: { route: Route }): ReactNode {
  // The scan reads every cached tile, so it waits for the download to stop.
  const canHaveGap = useMapState(
    ({ corridor }) =>
      corridor?.routeId === route.id &&
      corridor.phase !== 'downloading' &&
      corridor.savedUntilM > MIN_GAS_GAP_M
  );
  return canHaveGap && <ScannedGasGapNote routeId={route.id} />;
}

function ScannedGasGapNote({ routeId }: { routeId: string }): ReactNode {
  const { outcome } = useStopsAhead({
    routeId,
    category: 'gas',
    fromDistanceM: 0,
    limit: STATION_LIMIT,
  });
  const gap = typeof outcome === 'object' ? findLongestGasGap(outcome) : null;
  if (!gap) return null;
  return (
    <RouteNote
      icon={Fuel}
      title={`No mapped gas for ${formatDistance(gap.lengthM)}`}
      detail={
        gap.fromM < METERS_PER_MILE
          ? 'Fill up before you leave'
          : `Fill up by ${formatDistance(gap.fromM)} into the drive`
      }
    />
  );
}
