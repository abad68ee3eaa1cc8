// The loading, empty or error state of a sheet, with an optional action.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

export interface StatusMessageProps {
  /** A spinner is shown without one. */
  icon?: LucideIcon;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function StatusMessage({
  icon: Icon,
  title,
  detail,
  action,
}: StatusMessageProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View aria-live="polite" style={tw`items-center gap-1 px-6 py-5`}>
      <View
        style={tw`mb-2 h-12 w-12 items-center justify-center rounded-full bg-tint`}
      >
        {Icon ? (
          <Icon size={23} color={colors.link} />
        ) : (
          <ActivityIndicator aria-label={title} color={colors.link} />
        )}
      </View>
      <AppText variant="headline" style={tw`text-center`}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="callout" color="secondary" style={tw`text-center`}>
          {detail}
        </AppText>
      )}
      {action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={action.onPress}
          style={tw`mt-3 min-h-11 px-6`}
        />
      )}
    </View>
  );
}
