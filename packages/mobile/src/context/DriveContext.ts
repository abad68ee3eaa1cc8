// The drive that the Navigation screen shows.
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DriveSession } from '../services/trip/driveSession';
import type { DriveState } from '../services/trip/driveState';
import { useRequiredContext } from './useRequiredContext';

export const DriveContext = createContext<DriveSession | null>(null);

export function useDrive(): DriveSession {
  return useRequiredContext(DriveContext, 'DriveContext');
}

/**
 * The state changes on every position fix. Select display text, not the
 * numbers behind it: a component re-renders only when a selected field changes.
 */
export function useDriveState<Value>(
  selector: (state: DriveState) => Value
): Value {
  return useStore(useDrive().store, useShallow(selector));
}
