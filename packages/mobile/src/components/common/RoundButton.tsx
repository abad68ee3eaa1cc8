// A round icon button that floats over the map or sits on a sheet.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundButtonProps extends TouchableProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  /** 56 pt instead of 44 pt, for use while driving. */
  isLarge?: boolean;
  isOnSheet?: boolean;
  isBusy?: boolean;
}

export function RoundButton({
  label,
  icon: Icon,
  color = 'text',
  isLarge = false,
  isOnSheet = false,
  isBusy = false,
  style,
  ...props
}: RoundButtonProps): ReactNode {
  const { tw, colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        tw.style(
          'items-center justify-center rounded-full',
          isLarge ? 'h-14 w-14' : 'h-11 w-11',
          isOnSheet ? 'bg-alternate' : 'bg-card'
        ),
        !isOnSheet && shadows.floating,
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.link} />
      ) : (
        <Icon size={isLarge ? 25 : 21} color={colors[color]} />
      )}
    </Touchable>
  );
}
