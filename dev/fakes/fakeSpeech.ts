// A text-to-speech engine that records each line and takes time to say it.
import type { SpeechEngine } from '../../packages/mobile/src/services/platform';
import type { DeviceStore } from './deviceStore';
import type { FakeClock } from './fakeClock';

/** About 170 words a minute. */
const MS_PER_CHARACTER = 60;

export interface FakeSpeech extends SpeechEngine {
  /** Ends the current line if `clock` was advanced past its end. */
  syncWithClock(): void;
}

export function createFakeSpeech(
  store: DeviceStore,
  clock: FakeClock
): FakeSpeech {
  let utterance: { endTimeMs: number; finish(): void } | null = null;

  return {
    speak(text) {
      if (!store.getState().hasVoice) {
        return Promise.reject(new Error('No voice is installed'));
      }
      utterance?.finish();
      store.setState(({ spokenLines }) => ({
        spokenLines: [...spokenLines, text],
        isSpeaking: true,
      }));
      return new Promise(resolve => {
        const durationMs = text.length * MS_PER_CHARACTER;
        const timer = setTimeout(finish, durationMs);
        utterance = { endTimeMs: clock.getTimeMs() + durationMs, finish };

        function finish(): void {
          clearTimeout(timer);
          utterance = null;
          store.setState({ isSpeaking: false });
          resolve();
        }
      });
    },
    stop() {
      utterance?.finish();
    },
    syncWithClock() {
      if (utterance && clock.getTimeMs() >= utterance.endTimeMs) {
        utterance.finish();
      }
    },
  };
}
