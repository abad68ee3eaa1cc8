// The search results below their count and the "This area only" switch.
import type { Place } from '@throughline/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import type { SearchOutcome } from '../../hooks/usePlaceSearch';
import { AppText } from '../common/AppText';
import { SwitchRow } from '../common/SwitchRow';
import { ResultRow } from './ResultRow';

interface ResultListProps extends PropsWithChildren {
  outcome: SearchOutcome;
  isAreaOnly: boolean;
  onAreaOnlyChange(isAreaOnly: boolean): void;
  onSelect(place: Place): void;
}

/** Children are shown when there are no results. */
export function ResultList({
  outcome,
  isAreaOnly,
  onAreaOnlyChange,
  onSelect,
  children,
}: ResultListProps): ReactNode {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const nowMs = useCurrentMinute();
  const rows =
    outcome.type === 'found'
      ? outcome.places.map(place => ({ place, center: outcome.center }))
      : [];

  return (
    <FlatList
      data={rows}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => (
        <ResultRow {...item} nowMs={nowMs} onPress={onSelect} />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottom + 12 }}
      ListHeaderComponent={
        <View style={tw`flex-row items-center justify-between gap-3 px-4`}>
          <AppText
            aria-live="polite"
            variant="overline"
            color="secondary"
            maxFontSizeMultiplier={1.2}
          >
            {rows.length > 0 &&
              `${rows.length} ${rows.length === 1 ? 'place' : 'places'}`}
          </AppText>
          <SwitchRow
            label="This area only"
            variant="callout"
            maxFontScale={1.3}
            isOn={isAreaOnly}
            onChange={onAreaOnlyChange}
            style={tw`shrink`}
          />
        </View>
      }
      ListEmptyComponent={<View>{children}</View>}
    />
  );
}
