// Speaks through react-native-tts, with a voice that runs on the device.
import { Platform } from 'react-native';
import Tts, { type Voice } from 'react-native-tts';
import type { SpeechEngine } from '../platform';

const LANGUAGE = 'en-US';

/**
 * An engine that crashes, or that a phone call interrupts, never reports the
 * end of its utterance. The timeout allows half the normal speaking rate.
 */
const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CHARACTER = 130;

export function createNativeSpeech(): SpeechEngine {
  let configuration: Promise<void> | null = null;
  let currentUtterance: AbortController | null = null;

  /** A failure is not kept, so a voice installed later is found. */
  function ensureConfigured(): Promise<void> {
    configuration ??= configureEngine().catch(error => {
      configuration = null;
      throw error;
    });
    return configuration;
  }

  function stop(): void {
    currentUtterance?.abort();
    currentUtterance = null;
  }

  async function speak(text: string): Promise<void> {
    stop();
    const utterance = new AbortController();
    currentUtterance = utterance;
    const timer = setTimeout(
      () => utterance.abort(),
      BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER
    );
    try {
      await ensureConfigured();
      if (!utterance.signal.aborted) await playText(text, utterance.signal);
    } catch (error) {
      if (!isAudioFocusRefusal(error)) throw error;
    } finally {
      clearTimeout(timer);
      if (currentUtterance === utterance) currentUtterance = null;
    }
  }

  return { speak, stop };
}

async function configureEngine(): Promise<void> {
  await Tts.getInitStatus();
  const voice = selectVoice(await Tts.voices());
  if (!voice) throw new Error('No English voice is installed on the device');

  // Every iOS voice is on the device, but its list includes novelty voices.
  if (Platform.OS === 'ios') await Tts.setDefaultLanguage(voice.language);
  else await Tts.setDefaultVoice(voice.id);
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDucking(true);
}

/** A network voice would send street names off the device, and fail offline. */
function selectVoice(voices: Voice[]): Voice | undefined {
  return voices
    .filter(voice => /^en(-|$)/.test(voice.language))
    .filter(voice => !voice.notInstalled && !voice.networkConnectionRequired)
    .sort(
      (first, second) =>
        Number(second.language === LANGUAGE) -
          Number(first.language === LANGUAGE) ||
        second.quality - first.quality ||
        (first.id < second.id ? -1 : 1)
    )[0];
}

/** Resolves when the engine has said `text`, or when `signal` stops it. */
async function playText(text: string, signal: AbortSignal): Promise<void> {
  const subscriptions: { remove(): void }[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      // Declared as a plain value, but it is a promise.
      const utteranceId = Promise.resolve(Tts.speak(text));
      utteranceId.catch(reject);

      function onEvent(eventName: string, settle: () => void): void {
        const subscription = Tts.addListener(eventName, event => {
          // The event can precede the id, or belong to a stopped utterance.
          utteranceId.then(id => id === event.utteranceId && settle(), reject);
        });
        subscriptions.push(subscription);
      }
      onEvent('tts-finish', resolve);
      onEvent('tts-cancel', resolve);
      // iOS has no such event, and subscribing to it is an error there.
      if (Platform.OS === 'android') {
        onEvent('tts-error', () =>
          reject(new Error('Speech synthesis failed'))
        );
      }

      signal.addEventListener('abort', () => {
        Tts.stop(false).then(() => resolve(), reject);
      });
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** Android refuses audio focus during a phone call. The voice is still there. */
function isAudioFocusRefusal(error: unknown): boolean {
  return error instanceof Error && error.message.includes('audio focus');
}
