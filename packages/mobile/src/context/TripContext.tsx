// The one trip: whether it is unfinished, being driven or waiting to resume.
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  TripController,
  type TripState,
} from '../services/trip/tripController';
import { useMap } from './MapContext';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

export interface TripSummary {
  /** Whether the stored trip has been read. */
  isLoaded: boolean;
  /** Null unless a trip is unfinished, or its arrival is on screen. */
  destinationLabel: string | null;
  /** True from the start or resume of a drive until the Navigation screen closes. */
  isDriving: boolean;
  isResumePromptOpen: boolean;
}

const TripContext = createContext<TripController | null>(null);

export function TripProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { bridge, store: mapStore, requestPosition } = useMap();
  const showToast = useShowToast();
  const [controller] = useState(
    () =>
      new TripController({
        services,
        bridge,
        mapStore,
        requestPosition,
        showToast,
      })
  );

  useEffect(() => controller.connect(), [controller]);
  return <TripContext value={controller}>{children}</TripContext>;
}

export function useTrip(): TripController {
  return useRequiredContext(TripContext, 'TripProvider');
}

/** Re-renders only when the selected value changes. */
export function useTripState<Value>(
  selector: (state: TripState) => Value
): Value {
  return useStore(useTrip().store, selector);
}

export function useTripSummary(): TripSummary {
  return useTripState(
    useShallow(({ isLoaded, unfinishedTrip, session, isResumePromptOpen }) => ({
      isLoaded,
      destinationLabel:
        (unfinishedTrip ?? session?.store.getState().trip)?.route.end.label ??
        null,
      isDriving: session !== null,
      isResumePromptOpen,
    }))
  );
}
