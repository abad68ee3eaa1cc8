// One fact about a place, beside its icon.
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function DetailRow({
  icon: Icon,
  children,
}: PropsWithChildren<{ icon: LucideIcon }>): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`min-h-11 flex-row gap-3 border-b border-border py-3`}>
      <Icon size={20} color={colors.secondary} style={tw`mt-px`} />
      <View style={tw`flex-1 gap-0.5`}>{children}</View>
    </View>
  );
}
