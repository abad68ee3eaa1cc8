// A question in a card over the dimmed screen. Children are its buttons.
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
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
  const { tw, shadows, isMotionReduced } = useTheme();
  const { safeArea } = useScreenLayout();
  useBackButton(onDismiss);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          tw`flex-1 items-center justify-center bg-black/50 px-6`,
          { paddingTop: safeArea.top + 8, paddingBottom: safeArea.bottom + 8 },
        ]}
      >
        <View
          role="alertdialog"
          aria-label={title}
          style={[
            tw`w-full max-w-96 shrink rounded-sheet border border-border bg-background`,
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
                <AppText color="secondary">{message}</AppText>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
