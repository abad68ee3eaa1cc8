// A titled part of the Route Preview sheet.
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-0.5`}>
      <AppText
        role="heading"
        variant="overline"
        color="secondary"
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
