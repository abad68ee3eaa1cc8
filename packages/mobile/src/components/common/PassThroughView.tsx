// A layout container whose empty parts pass touches on to the map behind it.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const passThroughStyle = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
}).container;

export function PassThroughView({ style, ...props }: ViewProps): ReactNode {
  return <View style={[passThroughStyle, style]} {...props} />;
}
