// Runs react-native-tts's own JavaScript over a mock of its native module.
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createNativeSpeech } from './nativeSpeech';

jest.mock('react-native-tts', () => {
  jest.requireActual('react-native').NativeModules.TextToSpeech = {
    addListener: () => {},
    removeListeners: () => {},
  };
  return jest.requireActual('react-native-tts');
});

const nativeModule = NativeModules.TextToSpeech;

function buildVoice(id, overrides = {}) {
  return { id, language: 'en-US', quality: 300, ...overrides };
}

/** Starts a line, and records how its promise settles. */
async function startLine(speech, text = 'Turn left') {
  const line = { outcome: 'pending' };
  speech.speak(text).then(
    () => (line.outcome = 'resolved'),
    () => (line.outcome = 'rejected')
  );
  await jest.advanceTimersByTimeAsync(0);
  return line;
}

async function emitEvent(eventName, utteranceId) {
  DeviceEventEmitter.emit(eventName, { utteranceId });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  let utteranceCount = 0;
  const succeed = () => jest.fn(async () => 'success');
  Object.assign(nativeModule, {
    getInitStatus: succeed(),
    setDefaultLanguage: succeed(),
    setDefaultVoice: succeed(),
    setIgnoreSilentSwitch: succeed(),
    setDucking: succeed(),
    stop: succeed(),
    voices: jest.fn(async () => [buildVoice('local')]),
    speak: jest.fn(async () => ++utteranceCount),
  });
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.useRealTimers();
});

test('resolves when the engine finishes the line', async () => {
  const line = await startLine(createNativeSpeech());
  expect(line.outcome).toBe('pending');

  await emitEvent('tts-finish', 1);
  expect(line.outcome).toBe('resolved');
});

test('removes its listeners after a line', async () => {
  await startLine(createNativeSpeech());
  await emitEvent('tts-finish', 1);
  expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
});

test('ducks other audio', async () => {
  await startLine(createNativeSpeech());
  expect(nativeModule.setDucking).toHaveBeenCalledWith(true);
});

test('stop ends the line without waiting for an event', async () => {
  const speech = createNativeSpeech();
  const line = await startLine(speech);
  speech.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  expect(line.outcome).toBe('resolved');
});

test('a line stopped while the engine starts is never spoken', async () => {
  const speech = createNativeSpeech();
  const completion = speech.speak('Turn left');
  speech.stop();
  await completion;
  expect(nativeModule.speak).not.toHaveBeenCalled();
});

test('the cancellation of one line does not end the next', async () => {
  const speech = createNativeSpeech();
  await startLine(speech);
  const nextLine = await startLine(speech);
  await emitEvent('tts-cancel', 1);
  expect(nextLine.outcome).toBe('pending');
});

test('a line whose end is never reported times out', async () => {
  const line = await startLine(createNativeSpeech());
  await jest.advanceTimersByTimeAsync(10_000);
  expect(line.outcome).toBe('resolved');
});

test('rejects without an English voice', async () => {
  nativeModule.voices.mockResolvedValue([
    buildVoice('spanish', { language: 'es-US' }),
  ]);
  const line = await startLine(createNativeSpeech());
  expect(line.outcome).toBe('rejected');
});

test('finds a voice that is installed after a failure', async () => {
  const speech = createNativeSpeech();
  nativeModule.voices.mockResolvedValueOnce([]);
  await startLine(speech);
  await startLine(speech);
  expect(nativeModule.speak).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    test('selects the best installed US voice that needs no network', async () => {
      nativeModule.voices.mockResolvedValue([
        buildVoice('network', {
          quality: 500,
          networkConnectionRequired: true,
        }),
        buildVoice('absent', { quality: 500, notInstalled: true }),
        buildVoice('british', { quality: 500, language: 'en-GB' }),
        buildVoice('basic'),
        buildVoice('best', { quality: 400 }),
      ]);
      await startLine(createNativeSpeech());
      expect(nativeModule.setDefaultVoice).toHaveBeenCalledWith('best');
    });

    test('sends no text to a network voice', async () => {
      nativeModule.voices.mockResolvedValue([
        buildVoice('network', { networkConnectionRequired: true }),
      ]);
      await startLine(createNativeSpeech());
      expect(nativeModule.speak).not.toHaveBeenCalled();
    });

    test('rejects without an engine', async () => {
      nativeModule.getInitStatus.mockRejectedValue(
        new Error('No TTS engine installed')
      );
      const line = await startLine(createNativeSpeech());
      expect(line.outcome).toBe('rejected');
    });

    test('rejects on a synthesis error', async () => {
      const line = await startLine(createNativeSpeech());
      await emitEvent('tts-error', 1);
      expect(line.outcome).toBe('rejected');
    });

    test('drops a line during a phone call without reporting a missing voice', async () => {
      nativeModule.speak.mockRejectedValue(
        new Error('Android AudioManager error, failed to request audio focus')
      );
      const line = await startLine(createNativeSpeech());
      expect(line.outcome).toBe('resolved');
    });
  });
} else {
  describe('on iOS', () => {
    test('speaks with the silent switch on', async () => {
      await startLine(createNativeSpeech());
      expect(nativeModule.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
    });

    test('stops in the middle of a word', async () => {
      const speech = createNativeSpeech();
      await startLine(speech);
      speech.stop();
      expect(nativeModule.stop).toHaveBeenCalledWith(false);
    });

    test('does not subscribe to the unsupported error event', async () => {
      await startLine(createNativeSpeech());
      expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
    });
  });
}
