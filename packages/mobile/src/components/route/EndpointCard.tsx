// The floating card with a route's start, stop and end.
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useHasShortLabels } from '../../hooks/useHasShortLabels';
import type { ColorName } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { CloseButton } from '../common/CloseButton';
import { Touchable } from '../common/Touchable';

interface EndpointCardProps {
  /** Null asks the user to choose one. */
  startLabel: string | null;
  endLabel: string | null;
  stopLabel: string | undefined;
  onEdit(endpointName: 'start' | 'end'): void;
  onSwap(): void;
  onRemoveStop(): void;
}

export function EndpointCard({
  startLabel,
  endLabel,
  stopLabel,
  onEdit,
  onSwap,
  onRemoveStop,
}: EndpointCardProps): ReactNode {
  const { tw, colors, shadows } = useTheme();
  const hasShortLabels = useHasShortLabels();
  const separator = <View style={tw`ml-4 h-px bg-track/60`} />;
  return (
    <View
      style={[
        tw`flex-1 flex-row items-center rounded-2xl bg-card`,
        shadows.floating,
      ]}
    >
      <View style={tw`flex-1`}>
        <Touchable
          aria-label={`Start: ${startLabel ?? 'not chosen'}`}
          onPress={() => onEdit('start')}
        >
          <EndpointLine
            icon={CircleDot}
            iconColor="link"
            label={
              startLabel ??
              (hasShortLabels ? 'Start point' : 'Choose a start point')
            }
            isPrompt={startLabel === null}
          />
        </Touchable>
        {separator}
        {stopLabel !== undefined && (
          <>
            <View style={tw`flex-row items-center`}>
              <View style={tw`flex-1`}>
                <EndpointLine
                  icon={CirclePlus}
                  iconColor="link"
                  label={stopLabel}
                />
              </View>
              <CloseButton label="Remove stop" onPress={onRemoveStop} />
            </View>
            {separator}
          </>
        )}
        <Touchable
          aria-label={`Destination: ${endLabel ?? 'not chosen'}`}
          onPress={() => onEdit('end')}
        >
          <EndpointLine
            icon={MapPin}
            iconColor="pin"
            label={
              endLabel ??
              (hasShortLabels ? 'Destination' : 'Choose a destination')
            }
            isPrompt={endLabel === null}
          />
        </Touchable>
      </View>
      <Touchable
        aria-label="Swap start and destination"
        onPress={onSwap}
        style={tw`h-14 w-12 items-center justify-center`}
      >
        <ArrowUpDown size={20} color={colors.secondary} />
      </Touchable>
    </View>
  );
}

interface EndpointLineProps {
  icon: LucideIcon;
  iconColor: ColorName;
  label: string;
  isPrompt?: boolean;
}

function EndpointLine({
  icon: Icon,
  iconColor,
  label,
  isPrompt = false,
}: EndpointLineProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`h-11 flex-row items-center gap-3 pl-4`}>
      <Icon size={18} color={colors[iconColor]} strokeWidth={2.4} />
      <AppText
        color={isPrompt ? 'link' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={tw`flex-1`}
      >
        {label}
      </AppText>
    </View>
  );
}
