// The connection to the one map page, and the state that the page reports.
import {
  createContext,
  createRef,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { useStore } from 'zustand';
import {
  createLocator,
  discardStalePositions,
  type RequestPosition,
} from '../services/locator';
import { MapBridge } from '../services/mapBridge';
import {
  createMapStore,
  type MapState,
  type MapStore,
} from '../services/mapStore';
import { createPageLoader, type PageLoader } from '../services/pageLoader';
import type { MapWebViewHandle, PlatformServices } from '../services/platform';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export interface MapConnection {
  webViewRef: RefObject<MapWebViewHandle | null>;
  bridge: MapBridge;
  store: MapStore;
  pageLoader: PageLoader;
  requestPosition: RequestPosition;
}

const MapContext = createContext<MapConnection | null>(null);

function createMapConnection(services: PlatformServices): MapConnection {
  const webViewRef = createRef<MapWebViewHandle>();
  const bridge = new MapBridge(json => webViewRef.current?.postMessage(json));
  const store = createMapStore(bridge);
  return {
    webViewRef,
    bridge,
    store,
    pageLoader: createPageLoader(bridge, store, services.subscribeToAppState),
    requestPosition: createLocator(bridge, store),
  };
}

export function MapProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [connection] = useState(() => createMapConnection(services));
  const { bridge, store } = connection;

  useEffect(
    () => discardStalePositions(services, bridge, store),
    [services, bridge, store]
  );
  return <MapContext value={connection}>{children}</MapContext>;
}

export function useMap(): MapConnection {
  return useRequiredContext(MapContext, 'MapProvider');
}

/** Re-renders only when the selected value changes. */
export function useMapState<Value>(
  selector: (state: MapState) => Value
): Value {
  return useStore(useMap().store, selector);
}
