// A caution about the previewed route.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';

interface RouteNoteProps {
  icon: LucideIcon;
  title: string;
  detail: string;
}

export function RouteNote({
  icon: Icon,
  title,
  detail,
}: RouteNoteProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View
      accessible
      style={tw`flex-row items-center gap-3 rounded-button bg-alternate px-3.5 py-2.5`}
    >
      <Icon size={21} color={colors.warning} />
      <View style={tw`flex-1`}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="footnote" color="secondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
