// The toll and ferry labels of a route.
import type { Route } from '@throughline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';

export function RouteTags({ route }: { route: Route }): ReactNode {
  const { tw } = useTheme();
  const labels = [
    ...(route.hasToll ? ['Toll'] : []),
    ...(route.hasFerry ? ['Ferry'] : []),
  ];
  return labels.map(label => (
    <View
      key={label}
      style={tw`rounded-md border border-warning bg-background px-1.5 py-px`}
    >
      <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  ));
}
