// One place ahead, large enough to read and tap at a glance.
import { formatDistance, type StopAhead } from '@throughline/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { PlaceIcon } from '../place/PlaceIcon';

/** A nearer place is beside the road. */
const ON_ROUTE_OFFSET_M = 60;

interface StopRowProps {
  stop: StopAhead;
  /** Display text: "12.4 mi". */
  distanceAhead: string;
  /** Without signal the place can only be pinned. */
  isOnline: boolean;
  onSelect(stop: StopAhead): void;
}

export const StopRow = memo(function StopRow({
  stop,
  distanceAhead,
  isOnline,
  onSelect,
}: StopRowProps): ReactNode {
  const { tw, colors } = useTheme();
  const { place, offsetM } = stop;
  const offset =
    offsetM < ON_ROUTE_OFFSET_M
      ? 'On the route'
      : `${formatDistance(offsetM)} off route`;
  const ActionIcon = isOnline ? Plus : MapPin;
  return (
    <Touchable
      aria-label={`${isOnline ? 'Add stop' : 'Pin'}: ${place.name}, ${distanceAhead} ahead, ${offset}`}
      onPress={() => onSelect(stop)}
      style={tw`min-h-18 flex-row items-center gap-3 border-b border-border py-2`}
    >
      <PlaceIcon place={place} size={40} />
      <View style={tw`flex-1`}>
        <AppText
          variant="headline"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={tw`text-lg leading-6`}
        >
          {place.name}
        </AppText>
        <AppText
          variant="callout"
          color="secondary"
          maxFontSizeMultiplier={1.4}
        >
          {offset}
        </AppText>
      </View>
      <AppText variant="subtitle" isTabular maxFontSizeMultiplier={1.1}>
        {distanceAhead}
      </AppText>
      <View
        style={tw`h-8 w-8 items-center justify-center rounded-full bg-tint`}
      >
        <ActionIcon size={18} color={colors.link} strokeWidth={2.4} />
      </View>
    </Touchable>
  );
});
