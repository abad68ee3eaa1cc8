// A caution about the previewed route.
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';

interface RouteNoteProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  detail: string;
}

export function RouteNote({
  icon: Icon,
  title,
  detail,
  children,
}: RouteNoteProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View
      style={tw`flex-row items-center gap-3 rounded-button bg-alternate px-3.5 py-2.5`}
    >
      <Icon size={21} color={colors.warning} />
      <View accessible style={tw`flex-1`}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="footnote" color="secondary">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}
