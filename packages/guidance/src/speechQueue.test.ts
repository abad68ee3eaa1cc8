// The order, interruption and muting of spoken lines.
import { expect, test, vi } from 'vitest';
import { createSpeechQueue } from './speechQueue';

function createFixture({ isMuted = false, hasVoice = true } = {}) {
  const calls = [];
  const resolvers = [];
  const onVoiceUnavailable = vi.fn();
  const speaker = {
    speak(text) {
      calls.push(text);
      return hasVoice
        ? new Promise(resolve => resolvers.push(resolve))
        : Promise.reject(new Error('no voice'));
    },
    stop: () => calls.push('(stop)'),
  };
  const queue = createSpeechQueue(speaker, { isMuted, onVoiceUnavailable });
  return {
    queue,
    calls,
    onVoiceUnavailable,
    announce: (text, isUrgent = false) =>
      queue.handleEvents([{ type: 'instructionAnnounced', text, isUrgent }]),
    async settleOldestLine() {
      resolvers.shift()?.();
      await new Promise(resolve => setImmediate(resolve));
    },
  };
}

test('a line waits for the current one to end', async () => {
  const { announce, calls, settleOldestLine } = createFixture();
  announce('first');
  announce('second');
  expect(calls).toEqual(['first']);
  await settleOldestLine();
  expect(calls).toEqual(['first', 'second']);
});

test('a newer line replaces the waiting one', async () => {
  const { announce, calls, settleOldestLine } = createFixture();
  ['first', 'obsolete', 'latest'].forEach(text => announce(text));
  await settleOldestLine();
  await settleOldestLine();
  expect(calls).toEqual(['first', 'latest']);
});

test('the lines of one update do not replace each other', async () => {
  const { announce, calls, queue, settleOldestLine } = createFixture();
  announce('turn');
  queue.handleEvents([
    { type: 'instructionAnnounced', text: 'arrival', isUrgent: false },
    { type: 'instructionAnnounced', text: 'departure', isUrgent: false },
  ]);
  await settleOldestLine();
  await settleOldestLine();
  expect(calls).toEqual(['turn', 'arrival', 'departure']);
});

test('a waiting line is dropped when its maneuver is passed', async () => {
  const { announce, calls, queue, settleOldestLine } = createFixture();
  announce('first');
  announce('obsolete');
  queue.handleEvents([{ type: 'stepAdvanced', stepIndex: 1 }]);
  await settleOldestLine();
  expect(calls).toEqual(['first']);
});

test('an urgent line stops the current one before it starts', () => {
  const { announce, calls } = createFixture();
  announce('first');
  announce('urgent', true);
  expect(calls).toEqual(['first', '(stop)', 'urgent']);
});

test('a stopped line that settles late starts no overlapping line', async () => {
  const { announce, calls, settleOldestLine } = createFixture();
  announce('first');
  announce('urgent', true);
  announce('waiting');
  await settleOldestLine();
  expect(calls).not.toContain('waiting');
});

test('mute stops the current line at once and drops the waiting one', async () => {
  const { announce, calls, queue, settleOldestLine } = createFixture();
  announce('first');
  announce('waiting');
  queue.setMuted(true);
  await settleOldestLine();
  expect(calls).toEqual(['first', '(stop)']);
});

test('only lines announced after unmuting are spoken', () => {
  const { announce, calls, queue } = createFixture({ isMuted: true });
  announce('muted', true);
  queue.setMuted(false);
  announce('unmuted');
  expect(calls).toEqual(['unmuted']);
});

test('a missing voice is reported once', async () => {
  const { announce, onVoiceUnavailable, settleOldestLine } = createFixture({
    hasVoice: false,
  });
  announce('first');
  announce('second');
  await settleOldestLine();
  expect(onVoiceUnavailable).toHaveBeenCalledTimes(1);
});
