// A label and a switch that toggle as one control.
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { TextVariant } from '../../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 150;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  variant?: TextVariant;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({
  label,
  isOn,
  onChange,
  variant = 'body',
  maxFontScale = 1.5,
  style,
}: SwitchRowProps): ReactNode {
  const { tw, isMotionReduced } = useTheme();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : TOGGLE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset, isMotionReduced]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[tw`min-h-11 flex-row items-center justify-between gap-2`, style]}
    >
      <AppText
        variant={variant}
        maxFontSizeMultiplier={maxFontScale}
        style={tw`shrink`}
      >
        {label}
      </AppText>
      <View
        style={tw.style(
          'w-11.5 rounded-full p-0.5',
          isOn ? 'bg-primary' : 'bg-track'
        )}
      >
        <Animated.View
          style={[
            tw`h-6 w-6 rounded-full bg-white`,
            { transform: [{ translateX }] },
          ]}
        />
      </View>
    </Touchable>
  );
}
