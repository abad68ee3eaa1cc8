// The classes of road that a driver can choose to avoid.
import { ROAD_CLASSES, type RoadClass } from '@throughline/shared';

export const AVOID_LABELS: Record<RoadClass, string> = {
  toll: 'Avoid tolls',
  motorway: 'Avoid highways',
  ferry: 'Avoid ferries',
};

export function toggleRoadClass(
  avoid: RoadClass[],
  toggledClass: RoadClass
): RoadClass[] {
  return ROAD_CLASSES.filter(
    roadClass => avoid.includes(roadClass) !== (roadClass === toggledClass)
  );
}
