// Tells the map page which edges the focused screen covers.
import { useIsFocused } from '@react-navigation/native';
import type { MapInsets } from '@throughline/shared';
import { useEffect, useMemo } from 'react';
import { useMap } from '../context/MapContext';
import { useMapCommand } from './useMapCommand';

export function useMapInsets({ top, right, bottom, left }: MapInsets): void {
  const { store } = useMap();
  const isFocused = useIsFocused();
  const insets = useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left]
  );

  useMapCommand({ type: 'setInsets', insets });
  useEffect(() => {
    if (isFocused) store.setState({ insets });
  }, [store, isFocused, insets]);
}
