// Listens to one type of map page message while the calling screen is focused.
import { useIsFocused } from '@react-navigation/native';
import type { PageMessage } from '@throughline/shared';
import { useEffect, useEffectEvent } from 'react';
import { useMap } from '../context/MapContext';
import type { PageMessageOfType } from '../services/mapBridge';

export function usePageEvent<Type extends PageMessage['type']>(
  type: Type,
  listener: (message: PageMessageOfType<Type>) => void
): void {
  const { bridge } = useMap();
  const isFocused = useIsFocused();
  const handleMessage = useEffectEvent(listener);

  useEffect(
    () =>
      isFocused
        ? bridge.subscribe(type, message => handleMessage(message))
        : undefined,
    [bridge, isFocused, type]
  );
}
