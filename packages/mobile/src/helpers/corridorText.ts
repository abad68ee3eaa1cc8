// Describes how much of a route's map is saved.
import {
  formatDistance,
  formatMegabytes,
  type CorridorStatus,
  type Route,
} from '@throughline/shared';

export interface CorridorDescription {
  phase: CorridorStatus['phase'];
  /** 100 only when every tile is stored. */
  percent: number;
  title: string;
  detail: string;
}

/** A `status` of another route means that this one has not started. */
export function describeCorridor(
  route: Route,
  status: CorridorStatus | null
): CorridorDescription {
  if (status?.routeId !== route.id) {
    return {
      phase: 'downloading',
      percent: 0,
      title: 'Caching route… 0%',
      detail: 'Works without signal',
    };
  }
  const { phase, storedTileCount, totalTileCount, savedUntilM } = status;
  const percent =
    totalTileCount > 0
      ? Math.floor((100 * storedTileCount) / totalTileCount)
      : 0;
  const size = formatMegabytes(status.storedBytes);
  const describe = (title: string, detail: string): CorridorDescription => ({
    phase,
    percent,
    title,
    detail,
  });

  switch (phase) {
    case 'downloading':
      return describe(`Caching route… ${percent}%`, 'Works without signal');
    case 'waiting':
      return describe(`Caching route… ${percent}%`, 'Waiting for signal');
    case 'complete':
      return status.isSavedToDestination
        ? describe(
            'Route cached 100%',
            `${formatDistance(route.distanceM)} · ${size}`
          )
        : describe(
            `First ${formatDistance(savedUntilM)} cached`,
            `${size} · More as you drive`
          );
    case 'storageFull':
      return describe(
        'Storage is full',
        savedUntilM > 0
          ? `Only the first ${formatDistance(savedUntilM)} saved`
          : 'Free up space to save the map'
      );
    case 'unavailable':
      return describe('Can’t save the map', 'Turns still work without signal');
  }
}

/** The no-signal message of a drive. */
export function describeNoSignal(
  routeId: string,
  distanceAlongM: number,
  status: CorridorStatus | null
): string {
  if (status?.routeId !== routeId) return 'No signal · Guidance continues';
  if (status.isSavedToDestination)
    return 'No signal · Map saved to your destination';
  const savedAheadM = status.savedUntilM - distanceAlongM;
  return savedAheadM > 0
    ? `No signal · Map saved for ${formatDistance(savedAheadM)}`
    : 'No signal · Guidance continues';
}
