// Leaflet's north-up camera, relative to the uncovered part of the screen. Its
// moves are immediate; the pose animator draws the transition.
import type {
  BoundingBox,
  LonLat,
  MapInsets,
  Viewport,
} from '@throughline/shared';
import type { LatLng, Map as LeafletMap } from 'leaflet';
import { LEAFLET_ZOOM_OFFSET, type Pose, type Vector } from './pose';
import { addMargin, limitInsets, NO_INSETS } from './uncoveredArea';

/** What the camera keeps in view until a gesture moves it. */
export interface Subject {
  bbox: BoundingBox;
  /** Leaflet zoom. */
  maxZoom: number;
  margin: MapInsets;
}

export interface BrowsingCamera {
  setInsets(insets: MapInsets): void;
  getInsets(): MapInsets;
  getSize(): Vector;
  /** The pose that draws the current view with its center at `offsetPx`. */
  getPose(offsetPx?: Vector): Pose;
  getViewport(): Viewport;
  showSubject(subject: Subject): void;
  showPose(pose: Pose): void;
  /** False while Leaflet dispatches the events of a `show` call. */
  isGestureMove(): boolean;
}

function toWrappedLonLat(position: LatLng): LonLat {
  const { lng, lat } = position.wrap();
  return [lng, lat];
}

export function createBrowsingCamera(leafletMap: LeafletMap): BrowsingCamera {
  let requestedInsets = NO_INSETS;
  let isGestureMove = true;

  function getSize(): Vector {
    const { x, y } = leafletMap.getSize();
    return [x, y];
  }

  function getInsets(): MapInsets {
    return limitInsets(requestedInsets, getSize());
  }

  function getPosition(offsetPx: Vector): LatLng {
    return leafletMap.unproject(
      leafletMap.project(leafletMap.getCenter()).add(offsetPx)
    );
  }

  function getViewport(): Viewport {
    const [width, height] = getSize();
    const { top, right, bottom, left } = getInsets();
    const southWest = getPosition([left - width / 2, height / 2 - bottom]);
    const northEast = getPosition([width / 2 - right, top - height / 2]);
    const [west, south] = toWrappedLonLat(southWest);
    const [east, north] = toWrappedLonLat(northEast);
    const isWholeWorld = northEast.lng - southWest.lng >= 360;
    return {
      center: toWrappedLonLat(
        getPosition([(left - right) / 2, (top - bottom) / 2])
      ),
      bbox: isWholeWorld
        ? [-180, south, 180, north]
        : [west, south, east, north],
      zoom: leafletMap.getZoom(),
    };
  }

  function moveWithoutGesture(move: () => void): void {
    isGestureMove = false;
    move();
    isGestureMove = true;
  }

  function showSubject({ bbox, maxZoom, margin }: Subject): void {
    const [west, south, east, north] = bbox;
    const padding = addMargin(getInsets(), margin, getSize());
    moveWithoutGesture(() =>
      leafletMap.fitBounds(
        [
          [south, west > east ? west - 360 : west],
          [north, east],
        ],
        {
          paddingTopLeft: [padding.left, padding.top],
          paddingBottomRight: [padding.right, padding.bottom],
          maxZoom,
          animate: false,
        }
      )
    );
  }

  return {
    getInsets,
    getSize,
    getViewport,
    showSubject,
    setInsets(insets) {
      requestedInsets = insets;
    },
    getPose(offsetPx = [0, 0]) {
      const { lng, lat } = getPosition(offsetPx);
      return {
        center: [lng, lat],
        zoom: leafletMap.getZoom() - LEAFLET_ZOOM_OFFSET,
        bearingDeg: 0,
        pitchDeg: 0,
        offsetPx,
      };
    },
    showPose({ center: [lon, lat], zoom, offsetPx }) {
      const leafletZoom = zoom + LEAFLET_ZOOM_OFFSET;
      const center = leafletMap.unproject(
        leafletMap.project([lat, lon], leafletZoom).subtract(offsetPx),
        leafletZoom
      );
      moveWithoutGesture(() =>
        leafletMap.setView(center, leafletZoom, { animate: false })
      );
    },
    isGestureMove: () => isGestureMove,
  };
}
