// How long ago something happened, in words.
const MINUTE_MS = 60_000;

/** "a moment ago", "12 minutes ago" or "3 hours ago". */
export function formatElapsedTime(elapsedMs: number): string {
  const minuteCount = Math.floor(elapsedMs / MINUTE_MS);
  if (minuteCount < 1) return 'a moment ago';
  const [count, unit] =
    minuteCount < 60
      ? [minuteCount, 'minute']
      : [Math.floor(minuteCount / 60), 'hour'];
  return `${count} ${unit}${count === 1 ? '' : 's'} ago`;
}
