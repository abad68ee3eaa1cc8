// A condition that lasts, such as no signal, in a pill over the map.
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface NoticeProps extends PropsWithChildren {
  /** A spinner is shown without one. */
  icon?: LucideIcon;
  text: string;
  /** Read to screen reader users instead of a `text` that keeps changing. */
  announcement?: string;
}

export function Notice({
  icon: Icon,
  text,
  announcement = text,
  children,
}: NoticeProps): ReactNode {
  const { tw, colors, shadows } = useTheme();
  useAnnouncement(announcement);
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-2 self-start rounded-[18px] bg-card px-3.5 py-2`,
        shadows.floating,
      ]}
    >
      <View>
        {Icon ? (
          <Icon size={18} color={colors.warning} />
        ) : (
          <ActivityIndicator color={colors.link} />
        )}
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={tw`shrink`}>
        {text}
      </AppText>
      {children}
    </View>
  );
}
