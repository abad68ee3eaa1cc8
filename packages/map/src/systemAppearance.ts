// The operating system's appearance, which applies until an app sets its own.
import type { Appearance } from './mapView';

const DARK_QUERY = '(prefers-color-scheme: dark)';
const REDUCED_MOTION_QUERY = '(prefers-reduced-motion: reduce)';

export function getSystemAppearance(): Appearance {
  return {
    colorScheme: matchMedia(DARK_QUERY).matches ? 'dark' : 'light',
    isMotionReduced: matchMedia(REDUCED_MOTION_QUERY).matches,
  };
}

/** Calls `listener` at once, and after each change. */
export function watchSystemAppearance(
  listener: (appearance: Appearance) => void
): void {
  const notify = (): void => listener(getSystemAppearance());
  for (const query of [DARK_QUERY, REDUCED_MOTION_QUERY]) {
    matchMedia(query).addEventListener('change', notify);
  }
  notify();
}
