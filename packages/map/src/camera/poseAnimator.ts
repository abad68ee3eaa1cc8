// Sets MapLibre's camera whenever it differs from Leaflet's: during a
// transition and during a drive. It requests no frame while nothing moves.
import { LngLat, type Map as GlMap } from 'maplibre-gl';
import { interpolatePose, type Pose } from './pose';

export interface PoseSource {
  /** The pose of Leaflet's camera. */
  getBrowsingPose(): Pose;
  /** A pose that replaces Leaflet's, or null. */
  getDrivingPose(): Pose | null;
}

export interface PoseAnimator {
  getDrawnPose(): Pose;
  /** Call it before the target pose changes. A duration of 0 is a jump. */
  startTransition(durationMs: number): void;
  /** Call it after the driving pose has changed. */
  drawPose(): void;
}

interface Transition {
  from: Pose;
  startMs: number;
  durationMs: number;
}

function easeOut(fraction: number): number {
  return 1 - (1 - fraction) ** 3;
}

export function createPoseAnimator(
  glMap: GlMap,
  source: PoseSource
): PoseAnimator {
  let overridePose: Pose | null = null;
  let transition: Transition | null = null;
  let frameRequestId = 0;

  // The Leaflet layer copies its center and zoom to MapLibre on every move.
  glMap.setTransformCameraUpdate(() =>
    overridePose
      ? { center: LngLat.convert(overridePose.center), zoom: overridePose.zoom }
      : {}
  );

  function getDrawnPose(): Pose {
    return overridePose ?? source.getBrowsingPose();
  }

  function jumpToPose(pose: Pose): void {
    const [x, y] = pose.offsetPx;
    overridePose = pose;
    glMap.jumpTo({
      center: pose.center,
      zoom: pose.zoom,
      bearing: pose.bearingDeg,
      pitch: pose.pitchDeg,
      padding: {
        top: Math.max(0, 2 * y),
        bottom: Math.max(0, -2 * y),
        left: Math.max(0, 2 * x),
        right: Math.max(0, -2 * x),
      },
    });
  }

  function drawFrame(): void {
    const drivingPose = source.getDrivingPose();
    const target = drivingPose ?? source.getBrowsingPose();
    if (transition) {
      const elapsedMs = performance.now() - transition.startMs;
      if (elapsedMs < transition.durationMs) {
        const fraction = easeOut(elapsedMs / transition.durationMs);
        jumpToPose(interpolatePose(transition.from, target, fraction));
        frameRequestId = requestAnimationFrame(drawFrame);
        return;
      }
    }
    transition = null;
    jumpToPose(target);
    overridePose = drivingPose;
  }

  return {
    getDrawnPose,
    startTransition(durationMs) {
      const startMs = performance.now();
      // A change of the insets must not cut a long flight short.
      const remainingMs = transition
        ? transition.startMs + transition.durationMs - startMs
        : 0;
      overridePose = getDrawnPose();
      transition = {
        from: overridePose,
        startMs,
        durationMs: Math.max(durationMs, remainingMs),
      };
      cancelAnimationFrame(frameRequestId);
      frameRequestId = requestAnimationFrame(drawFrame);
    },
    drawPose() {
      if (!transition) drawFrame();
    },
  };
}
