// Moves a position along the app's selected route, one second at a time.
import {
  measureLine,
  projectOntoSegment,
  toLonLat,
  type LonLat,
  type PositionFix,
  type Route,
} from '@throughline/shared';
import { planMissedTurn, simulateDrive } from '../../driveSimulator';

export type FollowedRoute = Pick<Route, 'id' | 'geometry'>;

/** A car farther than this from a new route is moved to the route's start. */
const MAX_JOIN_DISTANCE_M = 1000;
/** Where a route passes the car twice, an earlier pass wins by this margin. */
const JOIN_TOLERANCE_M = 5;

export class RouteFollower {
  readonly routeId: string;
  /** The route's geometry, or the line past a missed turn. */
  private line: LonLat[];
  private isOnRoute = true;
  private distanceAlongM: number;
  private drive?: {
    speedMps: number;
    samples: ReturnType<typeof simulateDrive>;
  };

  constructor(route: FollowedRoute, fix: PositionFix) {
    this.routeId = route.id;
    this.line = route.geometry;
    this.distanceAlongM = findJoinDistanceM(route.geometry, toLonLat(fix));
  }

  /** Returns null at the end of the line. */
  getNextFix(speedMps: number): PositionFix | null {
    if (this.drive?.speedMps !== speedMps) {
      const samples = simulateDrive(this.line, {
        speedMps,
        fromDistanceM: this.distanceAlongM,
      });
      this.drive = { speedMps, samples };
    }
    const sample = this.drive.samples.next();
    if (sample.done) return null;
    this.distanceAlongM = sample.value.distanceAlongM;
    return sample.value.fix;
  }

  /** Returns false if there is no turn ahead. */
  missNextTurn(route: Route): boolean {
    const line = this.isOnRoute && planMissedTurn(route, this.distanceAlongM);
    if (!line) return false;
    this.line = line;
    this.isOnRoute = false;
    this.distanceAlongM = 0;
    this.drive = undefined;
    return true;
  }
}

function findJoinDistanceM(geometry: LonLat[], point: LonLat): number {
  const line = measureLine(geometry);
  let nearest = { distanceAlongM: 0, offsetM: MAX_JOIN_DISTANCE_M };
  for (let index = 0; index < geometry.length - 1; index++) {
    const projection = projectOntoSegment(line, index, point);
    if (projection.offsetM < nearest.offsetM - JOIN_TOLERANCE_M) {
      nearest = projection;
    }
  }
  return nearest.distanceAlongM;
}
