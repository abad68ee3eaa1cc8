// Classifies the passage from one segment to the next as OSRM does.
import { computeTurnAngleDeg } from '@throughline/shared';
import type { Segment } from './roadNetwork';

const STRAIGHT_MAX_ANGLE_DEG = 25;

export interface Maneuver {
  type: string;
  modifier: string;
  lanes?: { indications: string[]; valid: boolean }[];
}

/** Returns null where the driver needs no instruction. */
export function classifyManeuver(
  previous: Segment,
  next: Segment
): Maneuver | null {
  const { road: from } = previous;
  const { road: to } = next;
  const modifier = getModifier(previous, next);

  if (from.isRoundabout) {
    return to.isRoundabout ? null : { type: 'exit roundabout', modifier };
  }
  if (to.isRoundabout) return { type: 'roundabout', modifier };
  if (from === to) {
    return modifier === 'uturn' ? { type: 'continue', modifier } : null;
  }
  if (from.kind === 'ferry' || to.kind === 'ferry') {
    return { type: 'notification', modifier };
  }
  if (from.kind === 'motorway' && to.kind === 'ramp') {
    const lanes = createLanes(
      [['straight'], ['straight'], ['straight', 'slight right']],
      'slight right'
    );
    return { type: 'off ramp', modifier: 'slight right', lanes };
  }
  if (from.kind === 'ramp' && to.kind === 'motorway') {
    return { type: 'merge', modifier: 'slight left' };
  }
  if (to.kind === 'ramp') return { type: 'on ramp', modifier };
  if (modifier === 'straight') {
    return from.name === to.name ? null : { type: 'new name', modifier };
  }

  const hasTurnLanes = from.kind === 'primary' || from.kind === 'secondary';
  const canContinue = previous.successors.some(
    successor => getModifier(previous, successor) === 'straight'
  );
  if (!canContinue) return { type: 'end of road', modifier };
  const lanes = hasTurnLanes
    ? createLanes([['left'], ['straight'], ['straight', 'right']], modifier)
    : undefined;
  return { type: 'turn', modifier, lanes };
}

function getModifier(previous: Segment, next: Segment): string {
  const angleDeg = computeTurnAngleDeg(previous.bearingDeg, next.bearingDeg);
  const side = angleDeg > 0 ? 'right' : 'left';
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg <= STRAIGHT_MAX_ANGLE_DEG) return 'straight';
  if (magnitudeDeg <= 45) return `slight ${side}`;
  if (magnitudeDeg <= 135) return side;
  return magnitudeDeg <= 170 ? `sharp ${side}` : 'uturn';
}

/** Returns nothing when no lane has the indication `modifier`. */
function createLanes(layout: string[][], modifier: string): Maneuver['lanes'] {
  const lanes = layout.map(indications => ({
    indications,
    valid: indications.includes(modifier),
  }));
  return lanes.some(lane => lane.valid) ? lanes : undefined;
}
