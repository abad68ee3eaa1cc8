// A labelled button that floats over the map.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface PillButtonProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
}

export function PillButton({
  label,
  icon: Icon,
  style,
  ...props
}: PillButtonProps): ReactNode {
  const { tw, colors, shadows } = useTheme();
  return (
    <Touchable
      style={[
        tw`min-h-11 flex-row items-center gap-2 rounded-full bg-card px-4`,
        shadows.floating,
        style,
      ]}
      {...props}
    >
      <Icon size={17} color={colors.link} strokeWidth={2.4} />
      <AppText variant="label" color="link" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}
