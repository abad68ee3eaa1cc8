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
  /** Stops the current line and drops the waiting ones. */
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
  /** The lines of one update, because those of a newer update supersede them. */
  let waitingTexts: string[] = [];

  async function speakNextLine(): Promise<void> {
    const text = waitingTexts.shift();
    if (text === undefined) return;
    const line = { text };
    currentLine = line;
    try {
      await speaker.speak(text);
    } catch {
      if (!hasReportedFailure) options.onVoiceUnavailable();
      hasReportedFailure = true;
    }
    if (currentLine !== line) return;
    currentLine = null;
    void speakNextLine();
  }

  function stop(): void {
    const wasSpeaking = currentLine !== null;
    currentLine = null;
    waitingTexts = [];
    if (wasSpeaking) speaker.stop();
  }

  function handleEvents(events: readonly GuidanceEvent[]): void {
    const hasLeftStep = events.some(
      ({ type }) => type === 'stepAdvanced' || type === 'offRouteDetected'
    );
    if (hasLeftStep) waitingTexts = [];
    const lines = events.filter(event => event.type === 'instructionAnnounced');
    if (lines.length === 0 || isMuted) return;
    if (lines.some(({ isUrgent }) => isUrgent)) stop();
    waitingTexts = lines.map(({ text }) => text);
    if (!currentLine) void speakNextLine();
  }

  return {
    handleEvents,
    setMuted(value) {
      isMuted = value;
      if (isMuted) stop();
    },
    stop,
  };
}
