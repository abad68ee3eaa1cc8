// Decides what the camera shows: a subject, the vehicle, or what gestures chose.
import type {
  BoundingBox,
  LonLat,
  MapInsets,
  Viewport,
} from '@throughline/shared';
import type { LeafletMouseEvent, Map as LeafletMap } from 'leaflet';
import type { Map as GlMap } from 'maplibre-gl';
import { createBrowsingCamera, type Subject } from './browsingCamera';
import { applyGesture, type Pose } from './pose';
import { createPoseAnimator } from './poseAnimator';
import { computeVehicleOffsetPx, NO_INSETS } from './uncoveredArea';

export type FollowTarget = Pick<Pose, 'center' | 'zoom' | 'bearingDeg'>;

export interface CameraListener {
  onViewportChange(viewport: Viewport, isUserGesture: boolean): void;
  onGestureStart(): void;
}

export interface Camera {
  setMotionReduced(isMotionReduced: boolean): void;
  setInsets(insets: MapInsets): void;
  /** In Leaflet zooms. `zoom` takes precedence over `minZoom`. */
  showPoint(point: LonLat, options: { zoom?: number; minZoom?: number }): void;
  showBounds(bbox: BoundingBox): void;
  /** Called on every frame in which the vehicle moves. */
  followVehicle(target: FollowTarget): void;
  /** Returns to the north-up view, if the camera has left it. */
  resetOrientation(): void;
  getPose(): Pose;
}

const UNITED_STATES: Subject = {
  bbox: [-124.8, 24.5, -66.9, 49.4],
  maxZoom: 6,
  margin: { top: 12, right: 12, bottom: 12, left: 12 },
};

/** A pin extends above its point. */
const MARKER_MARGIN: MapInsets = { top: 60, right: 44, bottom: 32, left: 44 };
const MAX_FIT_ZOOM = 16.5;
const FOLLOW_PITCH_DEG = 50;
const MOVE_DURATION_MS = 800;
const ADJUST_DURATION_MS = 350;
const VIEWPORT_DEBOUNCE_MS = 80;

export function createCamera(
  leafletMap: LeafletMap,
  glMap: GlMap,
  listener: CameraListener
): Camera {
  const browsing = createBrowsingCamera(leafletMap);
  let subject: Subject | null = UNITED_STATES;
  let followTarget: FollowTarget | null = null;
  /** Set once a gesture frees the following camera, which keeps its bearing. */
  let release: { pose: Pose; gestureStart: Pose } | null = null;
  let isMotionReduced = false;
  let hasLoaded = false;
  let hasUnreportedGesture = false;
  let viewportTimer: ReturnType<typeof setTimeout> | undefined;

  const animator = createPoseAnimator(glMap, {
    getBrowsingPose: () => browsing.getPose(),
    getDrivingPose,
  });

  function getDrivingPose(): Pose | null {
    if (release) {
      const gestureEnd = browsing.getPose(release.pose.offsetPx);
      return applyGesture(release.pose, release.gestureStart, gestureEnd);
    }
    if (!followTarget) return null;
    return {
      ...followTarget,
      pitchDeg: FOLLOW_PITCH_DEG,
      offsetPx: computeVehicleOffsetPx(
        browsing.getInsets(),
        browsing.getSize()
      ),
    };
  }

  function startTransition(durationMs: number): void {
    animator.startTransition(hasLoaded && !isMotionReduced ? durationMs : 0);
  }

  function scheduleViewportReport(): void {
    clearTimeout(viewportTimer);
    viewportTimer = setTimeout(() => {
      if (followTarget || release) return;
      listener.onViewportChange(browsing.getViewport(), hasUnreportedGesture);
      hasUnreportedGesture = false;
    }, VIEWPORT_DEBOUNCE_MS);
  }

  function showSubject(newSubject: Subject): void {
    subject = newSubject;
    if (followTarget) return;
    startTransition(MOVE_DURATION_MS);
    release = null;
    hasUnreportedGesture = false;
    browsing.showSubject(subject);
  }

  function adjustToUncoveredArea(): void {
    if (followTarget || subject) startTransition(ADJUST_DURATION_MS);
    if (subject && !followTarget) browsing.showSubject(subject);
    scheduleViewportReport();
  }

  function handleMoveStart(): void {
    if (!browsing.isGestureMove()) return;
    clearTimeout(viewportTimer);
    subject = null;
    hasUnreportedGesture = true;
    if (followTarget) {
      const pose = animator.getDrawnPose();
      startTransition(ADJUST_DURATION_MS);
      release = { pose, gestureStart: browsing.getPose(pose.offsetPx) };
      followTarget = null;
    }
    listener.onGestureStart();
  }

  function zoomInAround({ containerPoint }: LeafletMouseEvent): void {
    startTransition(ADJUST_DURATION_MS);
    leafletMap.setZoomAround(containerPoint, leafletMap.getZoom() + 1);
  }

  leafletMap.on({
    movestart: handleMoveStart,
    move: () => release && animator.drawPose(),
    moveend: scheduleViewportReport,
    resize: adjustToUncoveredArea,
    dblclick: zoomInAround,
  });
  glMap.once('load', () => {
    hasLoaded = true;
  });
  adjustToUncoveredArea();

  return {
    getPose: animator.getDrawnPose,
    setMotionReduced(value) {
      isMotionReduced = value;
    },
    setInsets(insets) {
      browsing.setInsets(insets);
      adjustToUncoveredArea();
    },
    showPoint(point, { zoom, minZoom = 0 }) {
      showSubject({
        bbox: [...point, ...point],
        maxZoom: zoom ?? Math.max(minZoom, leafletMap.getZoom()),
        margin: NO_INSETS,
      });
    },
    showBounds(bbox) {
      showSubject({ bbox, maxZoom: MAX_FIT_ZOOM, margin: MARKER_MARGIN });
    },
    followVehicle(target) {
      if (!followTarget) {
        startTransition(MOVE_DURATION_MS);
        subject = null;
        release = null;
        // Leaflet's zoom limits then apply to a gesture that frees the camera.
        browsing.showPose({ ...browsing.getPose(), ...target });
      }
      followTarget = target;
      animator.drawPose();
    },
    resetOrientation() {
      const drivingPose = getDrivingPose();
      if (!drivingPose) return;
      startTransition(MOVE_DURATION_MS);
      followTarget = null;
      release = null;
      hasUnreportedGesture = false;
      if (subject) browsing.showSubject(subject);
      else browsing.showPose(drivingPose);
    },
  };
}
