// The latest values that the map page reported, for components to select from.
import type {
  CorridorStatus,
  MapInsets,
  Place,
  PositionFix,
  Viewport,
} from '@throughline/shared';
import { createStore, type StoreApi } from 'zustand';
import type { MapBridge } from './mapBridge';

export interface MapState {
  pageStatus: 'loading' | 'ready' | 'failed';
  /** Identifies one load of the page. A new value remounts the WebView. */
  pageLoad: { key: number; isRecovery: boolean };
  attribution: string;
  isOnline: boolean;
  viewport: Viewport;
  insets: MapInsets;
  position: PositionFix | null;
  /** True until the first fix or failure; a permission prompt can be open. */
  isLocating: boolean;
  corridor: CorridorStatus | null;
  /** From the latest long press or coordinates link, until it is removed. */
  droppedPin: Place | null;
}

export type MapStore = StoreApi<MapState>;

const CONTIGUOUS_US_VIEWPORT: Viewport = {
  center: [-96, 38],
  bbox: [-125, 24, -67, 50],
  zoom: 3,
};

export function createMapStore(bridge: MapBridge): MapStore {
  const store = createStore<MapState>(() => ({
    pageStatus: 'loading',
    pageLoad: { key: 0, isRecovery: false },
    attribution: '',
    isOnline: true,
    viewport: CONTIGUOUS_US_VIEWPORT,
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    position: null,
    isLocating: false,
    corridor: null,
    droppedPin: null,
  }));

  bridge.subscribe('pageReady', () => store.setState({ isOnline: true }));
  bridge.subscribe('connectivityChanged', ({ isOnline }) =>
    store.setState({ isOnline })
  );
  bridge.subscribe('viewportChanged', ({ viewport }) =>
    store.setState({ viewport })
  );
  bridge.subscribe('positionChanged', ({ fix }) =>
    store.setState({ position: fix })
  );
  bridge.subscribe('corridorChanged', ({ status }) =>
    store.setState({ corridor: status })
  );
  return store;
}
