// Speaks guidance events one line at a time, and never a line that is obsolete.
import type { GuidanceEvent } from './types';

export interface Speaker {
  /** Resolves when the text ends or is stopped; rejects if there is no voice. */
  speak(text: string): Promise<void>;
  stop(): void;
}

export interface SpeechQueueOptions {
  isMuted: boolean;
  /** Called for the first line that the speaker rejects, and never again. */
  onVoiceUnavailable(): void;
}

export interface SpeechQueue {
  /** Takes the events of every update, since some make a waiting line obsolete. */
  handleEvents(events: readonly GuidanceEvent[]): void;
  setMuted(isMuted: boolean): void;
  /** Stops the current line and drops the waiting one. */
  stop(): void;
}

export function createSpeechQueue(
  speaker: Speaker,
  options: SpeechQueueOptions
): SpeechQueue {
  let { isMuted } = options;
  let hasReportedFailure = false;
  /** Compared by identity, since a stopped line settles after the next starts. */
  let currentLine: { text: string } | null = null;
  /** At most one line waits, because a newer line supersedes it. */
  let waitingText: string | null = null;

  async function speakLine(text: string): Promise<void> {
    const line = { text };
    currentLine = line;
    waitingText = null;
    try {
      await speaker.speak(text);
    } catch {
      if (!hasReportedFailure) options.onVoiceUnavailable();
      hasReportedFailure = true;
    }
    if (currentLine !== line) return;
    currentLine = null;
    if (waitingText !== null) void speakLine(waitingText);
  }

  function stop(): void {
    const wasSpeaking = currentLine !== null;
    currentLine = null;
    waitingText = null;
    if (wasSpeaking) speaker.stop();
  }

  function handleEvent(event: GuidanceEvent): void {
    if (event.type === 'stepAdvanced' || event.type === 'offRouteDetected')
      waitingText = null;
    if (event.type !== 'instructionAnnounced' || isMuted) return;
    if (event.isUrgent) stop();
    if (currentLine) waitingText = event.text;
    else void speakLine(event.text);
  }

  return {
    handleEvents: events => events.forEach(handleEvent),
    setMuted(value) {
      isMuted = value;
      if (isMuted) stop();
    },
    stop,
  };
}
