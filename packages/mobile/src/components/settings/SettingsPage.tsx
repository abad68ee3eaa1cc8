// A full-screen page with a back button, a title and scrolling content.
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';
import { Toast } from '../common/Toast';

export function SettingsPage({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const { tw } = useTheme();
  const { safeArea } = useScreenLayout();
  const { goBack } = useNavigation();
  useBackButton(goBack);

  return (
    <View
      aria-modal
      style={[
        tw`flex-1 bg-background`,
        {
          paddingTop: safeArea.top,
          paddingLeft: safeArea.left,
          paddingRight: safeArea.right,
        },
      ]}
    >
      <View
        style={tw`w-full max-w-160 flex-row items-center gap-3 self-center px-4 py-3`}
      >
        <RoundButton
          label="Back"
          icon={ChevronLeft}
          isOnSheet
          onPress={goBack}
        />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          style={tw`flex-1`}
        >
          {title}
        </AppText>
      </View>
      <ScrollView
        contentContainerStyle={[
          tw`w-full max-w-160 gap-6 self-center px-4 pt-2`,
          { paddingBottom: safeArea.bottom + 24 },
        ]}
      >
        {children}
      </ScrollView>
      <Toast
        position={{
          left: safeArea.left + 16,
          right: safeArea.right + 16,
          bottom: safeArea.bottom + 16,
        }}
      />
    </View>
  );
}
