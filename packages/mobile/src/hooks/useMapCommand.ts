// Holds a state command on the map page while the calling screen is focused.
import { useIsFocused } from '@react-navigation/native';
import type { StateCommand } from '@throughline/shared';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMap } from '../context/MapContext';

/** Fields of `command` are compared by identity, so memoize arrays and objects. */
export function useMapCommand(command: StateCommand): void {
  const { bridge } = useMap();
  const isFocused = useIsFocused();
  const stableCommand = useShallow((value: StateCommand) => value)(command);

  useEffect(
    () => (isFocused ? bridge.hold(stableCommand) : undefined),
    [bridge, isFocused, stableCommand]
  );
}
