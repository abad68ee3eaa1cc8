// The scrolling body of a sheet, whose end stays clear of the home bar.
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingBottom: bottom + 12,
      }}
    >
      {children}
    </ScrollView>
  );
}
