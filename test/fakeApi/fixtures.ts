// The data that the fake API serves by default.
import {
  computeDistanceM,
  toCoordinates,
  type LonLat,
  type Place,
  type Route,
  type Step,
} from '@throughline/shared';

export const FAKE_STREET = 'Main Street';
const SPEED_MPS = 15;

export const FAKE_PLACES: Place[] = [
  {
    id: 'n1',
    name: 'Corner Cafe',
    category: 'restaurant',
    lat: 39.001,
    lon: -98.001,
  },
  { id: 'n2', name: 'Prairie Fuel', category: 'gas', lat: 39.01, lon: -98.02 },
];

export function buildStraightRoute(start: LonLat, end: LonLat): Route {
  const distanceM = computeDistanceM(start, end);
  const durationS = distanceM / SPEED_MPS;
  const departure: Step = {
    instruction: `Drive on ${FAKE_STREET}`,
    spokenInstruction: `Drive on ${FAKE_STREET}`,
    maneuver: 'depart',
    street: FAKE_STREET,
    distanceM,
    durationS,
    location: start,
    geometryIndex: 0,
  };
  const arrival: Step = {
    instruction: 'You have arrived',
    spokenInstruction: 'You have arrived',
    maneuver: 'arrive',
    street: FAKE_STREET,
    distanceM: 0,
    durationS: 0,
    location: end,
    geometryIndex: 1,
  };
  return {
    id: 'straight',
    start: { ...toCoordinates(start), label: FAKE_STREET },
    end: { ...toCoordinates(end), label: FAKE_STREET },
    distanceM,
    durationS,
    geometry: [start, end],
    steps: [departure, arrival],
    viaRoads: [FAKE_STREET],
    hasToll: false,
    hasFerry: false,
  };
}

export const SHARED_ROUTE = {
  start: { lat: 39.00123, lon: -98.00456, label: 'Main Street' },
  end: { lat: 39.10789, lon: -98.10987, label: 'Corner Cafe' },
};
