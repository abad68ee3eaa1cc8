// Whether a place is open now, and its hours for the week.
import type { Place } from '@throughline/shared';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  describeWeeklyHours,
  getOpeningStatus,
} from '../../helpers/openingHours';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { AppText } from '../common/AppText';
import { DetailRow } from './DetailRow';
import { OpeningStatusText } from './OpeningStatusText';

export function HoursRow({ place }: { place: Place }): ReactNode {
  const { tw } = useTheme();
  const nowMs = useCurrentMinute();
  const status = useMemo(() => getOpeningStatus(place, nowMs), [place, nowMs]);
  const week = useMemo(() => describeWeeklyHours(place, nowMs), [place, nowMs]);

  return (
    <DetailRow icon={Clock}>
      {status && (
        <OpeningStatusText status={status} variant="body" color="text" />
      )}
      {!status && !week && <AppText>{place.hours}</AppText>}
      {week?.map(({ days, hours }) => (
        <View
          key={days}
          accessible
          style={tw`flex-row flex-wrap justify-between gap-x-4`}
        >
          <AppText variant="footnote" color="secondary">
            {days}
          </AppText>
          <AppText variant="footnote" color="secondary" style={tw`shrink`}>
            {hours}
          </AppText>
        </View>
      ))}
    </DetailRow>
  );
}
