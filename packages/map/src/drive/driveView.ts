// Animates a drive: the vehicle, the route ahead of it, and the camera mode.
import {
  clamp,
  computeBoundingBox,
  sliceLine,
  type CameraMode,
  type DriveProgress,
} from '@throughline/shared';
import type { Map as GlMap } from 'maplibre-gl';
import type { Camera } from '../camera/camera';
import type { RouteOverlay } from '../overlays/routeOverlay';
import { createVehicleMarker } from './vehicleMarker';
import {
  getVehicleState,
  planMotion,
  type VehicleMotion,
} from './vehicleMotion';

export interface DriveView {
  setMotionReduced(isMotionReduced: boolean): void;
  setProgress(progress: DriveProgress | null): void;
  setCameraMode(mode: CameraMode): void;
  /** Returns whether the camera was following or showing the overview. */
  releaseCamera(): boolean;
  /** Call it after the selected route has changed. */
  refreshRoute(): void;
}

/** Just under 1/30 s: every second frame of a 60 Hz display. */
const MIN_FRAME_INTERVAL_MS = 30;
const MIN_FIX_INTERVAL_MS = 100;
const MAX_FIX_INTERVAL_MS = 1500;
/** A motion outlasts the fix interval, so that a late fix causes no pause. */
const MOTION_DURATION_RATIO = 1.25;
/** The overview is fitted again when the remaining distance shrinks to this. */
const OVERVIEW_REFIT_RATIO = 0.85;

export function createDriveView(
  glMap: GlMap,
  camera: Camera,
  routes: RouteOverlay
): DriveView {
  const marker = createVehicleMarker(glMap);
  let mode: CameraMode = 'browse';
  let isMotionReduced = false;
  let progress: DriveProgress | null = null;
  let motion: VehicleMotion | null = null;
  let lastProgressMs = -Infinity;
  let fixIntervalMs = 1000;
  let lastFrameMs = -Infinity;
  let frameRequestId = 0;
  let fittedRemainingM = Infinity;

  function drawFrame(): void {
    if (!motion) return;
    const nowMs = performance.now();
    const isMoving = nowMs < motion.startMs + motion.durationMs;
    if (isMoving) frameRequestId = requestAnimationFrame(drawFrame);
    if (isMoving && nowMs - lastFrameMs < MIN_FRAME_INTERVAL_MS) return;
    lastFrameMs = nowMs;

    const state = getVehicleState(motion, nowMs);
    if (mode === 'follow') {
      camera.followVehicle({
        center: state.point,
        zoom: state.cameraZoom,
        bearingDeg: state.cameraBearingDeg,
      });
    }
    marker.setState(state);
    routes.setDrivenDistance(state.distanceAlongM);
  }

  function requestFrame(): void {
    cancelAnimationFrame(frameRequestId);
    frameRequestId = requestAnimationFrame(drawFrame);
  }

  function fitOverview(): void {
    const line = routes.getSelectedRoute()?.line;
    if (mode !== 'overview' || !line) return;
    const drivenM = progress?.distanceAlongM ?? 0;
    const remainingM = line.lengthM - drivenM;
    if (remainingM >= fittedRemainingM * OVERVIEW_REFIT_RATIO) return;
    fittedRemainingM = remainingM;
    const points = sliceLine(line, drivenM, line.lengthM);
    if (progress) points.push(progress.point);
    camera.showBounds(computeBoundingBox(points));
  }

  function applyProgress(): void {
    if (!progress) return;
    const route = routes.getSelectedRoute();
    const isRouteDrawn = route?.id === progress.routeId;
    const previousMotion = motion;
    motion = planMotion(motion, {
      // A new route and its first progress arrive in separate messages.
      progress: isRouteDrawn ? progress : { ...progress, distanceAlongM: 0 },
      line: isRouteDrawn ? route.line : null,
      nowMs: performance.now(),
      durationMs: isMotionReduced ? 0 : fixIntervalMs * MOTION_DURATION_RATIO,
    });
    if (motion !== previousMotion) requestFrame();
    routes.setManeuver(isRouteDrawn ? progress.maneuverAlongM : null);
    fitOverview();
  }

  function measureFixInterval(): void {
    const nowMs = performance.now();
    const intervalMs = clamp(
      nowMs - lastProgressMs,
      MIN_FIX_INTERVAL_MS,
      MAX_FIX_INTERVAL_MS
    );
    fixIntervalMs = (fixIntervalMs + intervalMs) / 2;
    lastProgressMs = nowMs;
  }

  function endDrive(): void {
    motion = null;
    marker.setState(null);
    routes.setDrivenDistance(null);
    routes.setManeuver(null);
    camera.resetOrientation();
  }

  return {
    setMotionReduced(value) {
      isMotionReduced = value;
    },
    setProgress(newProgress) {
      progress = newProgress;
      if (!progress) return endDrive();
      measureFixInterval();
      applyProgress();
    },
    setCameraMode(newMode) {
      if (newMode === mode) return;
      mode = newMode;
      fittedRemainingM = Infinity;
      if (mode !== 'follow') camera.resetOrientation();
      fitOverview();
      requestFrame();
    },
    releaseCamera() {
      const wasAutomatic = mode !== 'browse';
      mode = 'browse';
      return wasAutomatic;
    },
    refreshRoute() {
      fittedRemainingM = Infinity;
      applyProgress();
      fitOverview();
    },
  };
}
