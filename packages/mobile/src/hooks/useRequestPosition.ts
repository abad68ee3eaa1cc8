// Asks for the position, and shows the toast when there is none.
import { useCallback } from 'react';
import { useMap } from '../context/MapContext';
import { useShowToast } from '../context/ToastContext';
import type { RequestPosition } from '../services/locator';

export function useRequestPosition(): RequestPosition {
  const { requestPosition } = useMap();
  const showToast = useShowToast();

  return useCallback(async () => {
    const fix = await requestPosition();
    if (!fix) showToast('Location unavailable — search a start point instead');
    return fix;
  }, [requestPosition, showToast]);
}
