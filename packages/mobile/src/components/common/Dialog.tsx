// A question in a card over the dimmed screen. Children are its buttons.
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, Modal, ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { AppText } from './AppText';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Called for the back button. It must choose the answer that loses nothing. */
  onDismiss(): void;
}

export function Dialog({
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { tw, shadows } = useTheme();
  const { safeArea } = useScreenLayout();
  const opacity = useEntranceAnimation();
  useBackButton(onDismiss);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // iOS can refuse to present a dialog while another one animates out.
      animationType="none"
      onRequestClose={onDismiss}
    >
      <Animated.View
        style={[
          tw`flex-1 items-center justify-center bg-black/50 px-6`,
          {
            opacity,
            paddingTop: safeArea.top + 8,
            paddingBottom: safeArea.bottom + 8,
          },
        ]}
      >
        <View
          role="alertdialog"
          aria-label={title}
          style={[
            tw`w-full max-w-96 shrink rounded-sheet bg-background`,
            shadows.sheet,
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={tw`gap-2 p-5 pb-3`}
          >
            <View style={tw`mb-2 gap-1`}>
              <AppText role="heading" variant="subtitle">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="secondary" maxFontSizeMultiplier={1.5}>
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </Modal>
  );
}
