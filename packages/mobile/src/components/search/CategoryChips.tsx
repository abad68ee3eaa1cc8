// The row of the six category chips.
import {
  CATEGORIES,
  CATEGORY_LABELS,
  type Category,
} from '@throughline/shared';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { PLACE_ICONS } from '../place/PlaceIcon';

/** How much of the previous chip stays visible left of the selected one. */
const SCROLL_MARGIN = 140;

interface CategoryChipsProps {
  selectedCategory?: Category;
  onPress(category: Category): void;
  /** 56 pt targets, for use while driving. */
  isLarge?: boolean;
}

export function CategoryChips({
  selectedCategory,
  onPress,
  isLarge = false,
}: CategoryChipsProps): ReactNode {
  const { tw, colors, categoryColors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {CATEGORIES.map(category => {
        const Icon = PLACE_ICONS[category];
        const isSelected = category === selectedCategory;
        return (
          <Touchable
            key={category}
            aria-selected={isSelected}
            onPress={() => onPress(category)}
            onLayout={({ nativeEvent: { layout } }) => {
              if (isSelected)
                scrollViewRef.current?.scrollTo({
                  x: Math.max(0, layout.x - SCROLL_MARGIN),
                  animated: false,
                });
            }}
            style={tw`py-1`}
          >
            <View
              style={tw.style(
                'flex-row items-center gap-1.5 rounded-full border',
                isLarge ? 'min-h-12 px-4' : 'min-h-9 px-3',
                isSelected
                  ? 'border-primary bg-primary'
                  : 'border-border bg-card'
              )}
            >
              <Icon
                size={isLarge ? 21 : 17}
                color={isSelected ? colors.white : categoryColors[category]}
              />
              <AppText
                variant={isLarge ? 'headline' : 'label'}
                color={isSelected ? 'white' : 'text'}
                maxFontSizeMultiplier={1.5}
              >
                {CATEGORY_LABELS[category].plural}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
