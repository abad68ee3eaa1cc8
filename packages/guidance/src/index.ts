// Turn-by-turn guidance as a pure state machine, and the policy for speaking it.
export { getProgress } from './progress';
export {
  createSpeechQueue,
  type Speaker,
  type SpeechQueue,
  type SpeechQueueOptions,
} from './speechQueue';
export { startGuidance } from './startGuidance';
export type { GuidanceState, GuidanceUpdate } from './state';
export type * from './types';
export { updateGuidance } from './updateGuidance';
