// Draws the selected route, its alternatives, and the progress along it.
import {
  computeTurnAngleDeg,
  measureLine,
  type RouteLine,
} from '@throughline/shared';
import type { Map as GlMap } from 'maplibre-gl';
import { computeMetersPerPixel, type Pose } from '../camera/pose';
import type { StyleInputs } from '../style/styleInputs';
import { buildLineFeature, buildPointFeature } from './geoJson';
import {
  buildAheadFeatures,
  buildEndpointFeatures,
  buildManeuverFeatures,
  buildSectionFeatures,
  findLabelPoints,
  getFirstSectionIndex,
  type MeasuredRoute,
} from './routeFeatures';
import { computeWidthScale } from './widthScale';

export interface RouteOverlay {
  setRoutes(routes: RouteLine[]): void;
  selectRoute(routeId: string | null): void;
  getSelectedRoute(): MeasuredRoute | null;
  /** Null outside a drive. Cheap enough to call on every frame. */
  setDrivenDistance(drivenM: number | null): void;
  setManeuver(maneuverAlongM: number | null): void;
}

/** The vehicle marker covers this much of the route's start. */
const MAX_LAG_PX = 10;
const MAX_ANGLE_CHANGE_DEG = 8;

export function createRouteOverlay(
  glMap: GlMap,
  style: StyleInputs,
  getPose: () => Pose
): RouteOverlay {
  let routes: MeasuredRoute[] = [];
  let selectedRouteId: string | null = null;
  let selectedRoute: MeasuredRoute | null = null;
  let drawnProgress: { drivenM: number; pose: Pose } | null = null;
  let drawnManeuverM: number | null = null;

  function drawRoutes(): void {
    selectedRoute = routes.find(route => route.id === selectedRouteId) ?? null;
    const alternatives = routes
      .filter(route => route !== selectedRoute)
      .map(route => buildLineFeature(route.geometry, { routeId: route.id }));
    style.setFeatures('alternatives', selectedRoute ? alternatives : []);
    style.setFeatures(
      'routeSections',
      selectedRoute ? buildSectionFeatures(selectedRoute.line) : []
    );
    style.setFeatures(
      'routePoints',
      selectedRoute ? buildEndpointFeatures(selectedRoute) : []
    );
    drawLabels();
    setDrivenDistance(null);
    setManeuver(null);
  }

  function drawLabels(): void {
    const labeledRoutes = selectedRoute && routes.length > 1 ? routes : [];
    const points = findLabelPoints(labeledRoutes.map(route => route.line));
    const labels = labeledRoutes.map((route, index) =>
      buildPointFeature(points[index]!, {
        routeId: route.id,
        label: route.label,
        isSelected: route === selectedRoute,
      })
    );
    style.setFeatures('routeLabels', labels);
  }

  function isProgressCurrent(drivenM: number, pose: Pose): boolean {
    if (!drawnProgress) return false;
    const drawnPose = drawnProgress.pose;
    const lagPx =
      Math.abs(drivenM - drawnProgress.drivenM) /
      computeMetersPerPixel(pose.center[1], pose.zoom);
    const angleChangeDeg =
      Math.abs(pose.pitchDeg - drawnPose.pitchDeg) +
      Math.abs(computeTurnAngleDeg(drawnPose.bearingDeg, pose.bearingDeg));
    return lagPx < MAX_LAG_PX && angleChangeDeg < MAX_ANGLE_CHANGE_DEG;
  }

  function setDrivenDistance(drivenM: number | null): void {
    if (drivenM === null || !selectedRoute) {
      if (drawnProgress) style.setFeatures('routeAhead', []);
      drawnProgress = null;
      style.setState('firstSectionIndex', 0);
      return;
    }
    const pose = getPose();
    if (isProgressCurrent(drivenM, pose)) return;
    drawnProgress = { drivenM, pose };
    const screenHeightPx = window.innerHeight;
    style.setFeatures(
      'routeAhead',
      buildAheadFeatures(selectedRoute.line, drivenM, (from, to) =>
        computeWidthScale(pose, screenHeightPx, from, to)
      )
    );
    style.setState('firstSectionIndex', getFirstSectionIndex(drivenM));
  }

  function setManeuver(maneuverAlongM: number | null): void {
    if (maneuverAlongM === drawnManeuverM) return;
    drawnManeuverM = maneuverAlongM;
    style.setFeatures(
      'maneuver',
      selectedRoute && maneuverAlongM !== null
        ? buildManeuverFeatures(selectedRoute.line, maneuverAlongM)
        : []
    );
  }

  // The camera also tilts and turns while the vehicle stands still.
  glMap.on('move', () => {
    if (drawnProgress) setDrivenDistance(drawnProgress.drivenM);
  });

  return {
    setDrivenDistance,
    setManeuver,
    getSelectedRoute: () => selectedRoute,
    setRoutes(routeLines) {
      routes = routeLines.map(route => ({
        ...route,
        line: measureLine(route.geometry),
      }));
      drawRoutes();
    },
    selectRoute(routeId) {
      selectedRouteId = routeId;
      drawRoutes();
    },
  };
}
