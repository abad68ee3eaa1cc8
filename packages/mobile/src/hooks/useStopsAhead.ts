// Lists the places along a route from the map page's cached tiles.
import type { StopsAheadRequest, StopsAheadResult } from '@throughline/shared';
import { useEffect, useState } from 'react';
import { useMap, useMapState } from '../context/MapContext';

/** During a download, the list refreshes each time this much more is saved. */
const REFRESH_DISTANCE_M = 25_000;

export type StopsAheadOutcome = StopsAheadResult | 'loading' | 'failed';

/** The previous result stays while the same route and category refresh. */
export function useStopsAhead({
  routeId,
  category,
  fromDistanceM,
  limit,
}: StopsAheadRequest): {
  outcome: StopsAheadOutcome;
  retry(): void;
} {
  const { bridge } = useMap();
  const corridorRevision = useMapState(({ corridor }) =>
    corridor
      ? `${corridor.routeId} ${corridor.phase} ${Math.floor(corridor.savedUntilM / REFRESH_DISTANCE_M)}`
      : ''
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const [answer, setAnswer] = useState<{
    listKey: string;
    outcome: StopsAheadOutcome;
  } | null>(null);
  const listKey = `${routeId} ${category} ${attemptCount}`;

  useEffect(() => {
    const controller = new AbortController();
    bridge
      .request(
        'findStopsAhead',
        { routeId, category, fromDistanceM, limit },
        controller.signal
      )
      .then(
        result => setAnswer({ listKey, outcome: result }),
        () =>
          controller.signal.aborted || setAnswer({ listKey, outcome: 'failed' })
      );
    return () => controller.abort();
  }, [
    bridge,
    routeId,
    category,
    fromDistanceM,
    limit,
    listKey,
    corridorRevision,
  ]);

  return {
    outcome: answer?.listKey === listKey ? answer.outcome : 'loading',
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
