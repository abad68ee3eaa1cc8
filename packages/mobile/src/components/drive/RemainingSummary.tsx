// The remaining time and distance of a drive, and its arrival time.
import {
  formatClockTime,
  formatDistance,
  formatDuration,
} from '@throughline/shared';
import type { ReactNode } from 'react';
import { useDriveState } from '../../context/DriveContext';
import { keepOnOneLine } from '../../helpers/bannerContent';
import { AppText } from '../common/AppText';

const MIN_FONT_SCALE = 0.7;

export function RemainingDuration({
  isNarrow,
}: {
  isNarrow: boolean;
}): ReactNode {
  const duration = useDriveState(({ progress }) =>
    formatDuration(progress.remainingDurationS)
  );
  return (
    <AppText
      variant={isNarrow ? 'subtitle' : 'title'}
      color="success"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={MIN_FONT_SCALE}
      maxFontSizeMultiplier={1.15}
    >
      {duration}
    </AppText>
  );
}

export function RemainingDistance({
  isNarrow,
}: {
  isNarrow: boolean;
}): ReactNode {
  const text = useDriveState(
    ({ progress, timestampMs }) =>
      `${formatDistance(progress.remainingDistanceM)} · ${keepOnOneLine(formatClockTime(timestampMs + progress.remainingDurationS * 1000))}`
  );
  return (
    <AppText
      variant={isNarrow ? 'callout' : 'body'}
      color="secondary"
      isTabular
      numberOfLines={2}
      maxFontSizeMultiplier={isNarrow ? 1 : 1.15}
    >
      {text}
    </AppText>
  );
}
