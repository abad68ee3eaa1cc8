// Seeded position fixes along a route, for the preview, tests and benchmarks.
export { planMissedTurn } from './planMissedTurn';
export {
  simulateDrive,
  type DriveOptions,
  type SimulatedFix,
} from './simulateDrive';
