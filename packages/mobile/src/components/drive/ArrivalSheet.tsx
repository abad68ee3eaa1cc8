// The end of a drive. It returns to the map by itself.
import { PIN_COLOR } from '@throughline/shared';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDriveState } from '../../context/DriveContext';
import { useTheme } from '../../context/ThemeContext';
import { useTrip } from '../../context/TripContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { Sheet } from '../common/Sheet';

/** Long enough for the arrival to be spoken and read. */
const ARRIVAL_DURATION_MS = 10_000;

const SIDE_LABELS: Record<string, string> = {
  left: 'On your left',
  right: 'On your right',
};

export function ArrivalSheet({
  topCardBottom,
}: {
  topCardBottom: number;
}): ReactNode {
  const { tw } = useTheme();
  const trip = useTrip();
  const { steps, end } = useDriveState(state => state.trip.route);
  const sideLabel = SIDE_LABELS[steps[steps.length - 1]?.modifier ?? ''];

  useEffect(() => {
    const timer = setTimeout(() => trip.endTrip(), ARRIVAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [trip]);

  const header = (
    <View style={tw`flex-row items-center gap-3 px-4 pb-1`}>
      <IconBadge icon={Flag} backgroundColor={PIN_COLOR} size={44} />
      <View style={tw`flex-1`}>
        <AppText
          variant="subtitle"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {end.label}
        </AppText>
        {sideLabel !== undefined && (
          <AppText
            variant="callout"
            color="secondary"
            maxFontSizeMultiplier={1.3}
          >
            {sideLabel}
          </AppText>
        )}
      </View>
      <Button
        label="Done"
        onPress={() => trip.endTrip()}
        style={tw`min-h-14 rounded-full px-5`}
      />
    </View>
  );
  return (
    <Sheet
      header={header}
      detent="collapsed"
      onClose={() => trip.endTrip()}
      topCardBottom={topCardBottom}
    />
  );
}
