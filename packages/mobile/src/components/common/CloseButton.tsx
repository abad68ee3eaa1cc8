// The close button of a sheet: a 32 pt disc in a 44 pt target.
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Touchable } from './Touchable';

interface CloseButtonProps {
  label?: string;
  onPress(): void;
}

export function CloseButton({
  label = 'Close',
  onPress,
}: CloseButtonProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`-mr-1.5 h-11 w-11 items-center justify-center`}
    >
      <View
        style={tw`h-8 w-8 items-center justify-center rounded-full bg-alternate`}
      >
        <X size={18} color={colors.secondary} strokeWidth={2.4} />
      </View>
    </Touchable>
  );
}
