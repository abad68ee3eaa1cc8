// The current speed, or a dash while it is unknown.
import { METERS_PER_MILE } from '@throughline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDriveState } from '../../context/DriveContext';
import { useTheme } from '../../context/ThemeContext';
import { selectIsSearchingForGps } from '../../services/trip/driveState';
import { AppText } from '../common/AppText';

const MPH_PER_MPS = 3600 / METERS_PER_MILE;

export function SpeedBadge(): ReactNode {
  const { tw, shadows } = useTheme();

  const speedMph = useDriveState(state =>
    selectIsSearchingForGps(state)
      ? null
      : Math.round(state.progress.drive.speedMps * MPH_PER_MPS)
  );
  return (
    <View
      accessible
      aria-label={
        speedMph === null ? 'Speed unknown' : `${speedMph} miles per hour`
      }
      style={[
        tw`ml-2 min-w-14 items-center rounded-button bg-card px-2 pb-1.5 pt-1`,
        shadows.floating,
      ]}
    >
      <AppText variant="title" isTabular maxFontSizeMultiplier={1.2}>
        {speedMph ?? '–'}
      </AppText>
      <AppText
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={1.2}
        style={tw`-mt-0.5`}
      >
        mph
      </AppText>
    </View>
  );
}
