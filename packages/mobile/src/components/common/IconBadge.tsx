// A white icon on a coloured disc.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

interface IconBadgeProps {
  icon: LucideIcon;
  backgroundColor: string;
  size?: number;
}

export function IconBadge({
  icon: Icon,
  backgroundColor,
  size = 36,
}: IconBadgeProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full`,
        { backgroundColor, width: size, height: size },
      ]}
    >
      <Icon size={size / 2} color={colors.white} />
    </View>
  );
}
