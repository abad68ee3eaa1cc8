// A labelled button.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'white' },
  secondary: { background: 'bg-alternate', color: 'link' },
  danger: { background: 'bg-danger', color: 'white' },
  plain: { background: '', color: 'link' },
  plainDanger: { background: '', color: 'error' },
} satisfies Record<string, { background: string; color: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  style,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { tw, colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        tw.style(
          'min-h-13 flex-row items-center justify-center gap-2 rounded-button px-3.5 py-2',
          background
        ),
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && Icon && <Icon size={19} color={colors[color]} />}
      <AppText
        variant="headline"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={tw`shrink text-center`}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
