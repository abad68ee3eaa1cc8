// Adds or removes the stop of a drive, and reports a failure in a toast.
import type { Place, RequestErrorCode } from '@throughline/shared';
import { useState } from 'react';
import { useDrive } from '../context/DriveContext';
import { useMap } from '../context/MapContext';
import { useShowToast } from '../context/ToastContext';
import { toEndpoint } from '../helpers/places';
import { getErrorCode } from '../services/routeRequests';
import type { PinnedPlace } from '../services/trip/types';

export interface StopChange {
  isChanging: boolean;
  /** Without signal the place is pinned, and the route is unchanged. */
  addStop(stop: PinnedPlace): Promise<void>;
  removeStop(): Promise<void>;
}

function isConnectionError(code: RequestErrorCode): boolean {
  return code === 'offline' || code === 'timeout';
}

export function useStopChange(): StopChange {
  const session = useDrive();
  const { store } = useMap();
  const showToast = useShowToast();
  const [pendingCount, setPendingCount] = useState(0);

  /** Resolves with the error code, or with null after the route has changed. */
  async function changeStop(
    place: Place | null
  ): Promise<RequestErrorCode | null> {
    if (!store.getState().isOnline) return 'offline';
    setPendingCount(count => count + 1);
    const code = await session
      .setStop(place ? toEndpoint(place) : undefined)
      .then(() => null, getErrorCode);
    setPendingCount(count => count - 1);
    return code;
  }

  async function addStop({
    place,
    distanceAlongM,
  }: PinnedPlace): Promise<void> {
    if (!store.getState().isOnline)
      return session.setPinnedPlace({ place, distanceAlongM });

    const { route } = session.store.getState().trip;
    const code = await changeStop(place);
    if (code === 'cancelled') return;
    if (code === null) return session.setPinnedPlace(null);

    const isSameRoute = session.store.getState().trip.route === route;
    session.setPinnedPlace({
      place,
      distanceAlongM: isSameRoute ? distanceAlongM : undefined,
    });
    showToast(
      isConnectionError(code)
        ? 'No signal — pinned on the map instead'
        : 'Couldn’t route there — pinned on the map instead'
    );
  }

  async function removeStop(): Promise<void> {
    const code = await changeStop(null);
    if (code === null || code === 'cancelled') return;
    showToast(
      isConnectionError(code)
        ? 'Reconnect to remove this stop'
        : 'Couldn’t remove this stop — try again'
    );
  }

  return { isChanging: pendingCount > 0, addStop, removeStop };
}
