// The search field, and the button on the Map screen that looks like it.
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactNode } from 'react';
import {
  ActivityIndicator,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useHasShortLabels } from '../../hooks/useHasShortLabels';
import { FONTS } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** The long form is also the accessible name. */
const PLACEHOLDERS = {
  place: { long: 'Search places or addresses', short: 'Search places' },
  start: { long: 'Search for a start point', short: 'Start point' },
  end: { long: 'Search for a destination', short: 'Destination' },
};

const FIELD_CLASSES =
  'min-h-12 flex-row items-center gap-2.5 rounded-button bg-alternate pl-3.5';
const MAX_FONT_SCALE = 1.5;

export function SearchFieldButton({ onPress }: { onPress(): void }): ReactNode {
  const { tw, colors } = useTheme();
  const hasShortLabels = useHasShortLabels();
  const { long, short } = PLACEHOLDERS.place;
  return (
    <Touchable
      aria-label={long}
      onPress={onPress}
      style={tw.style(FIELD_CLASSES, 'pr-3')}
    >
      <Search size={20} color={colors.text} />
      <AppText
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`shrink`}
      >
        {hasShortLabels ? short : long}
      </AppText>
    </Touchable>
  );
}

interface SearchFieldProps extends TextInputProps {
  value: string;
  target: keyof typeof PLACEHOLDERS;
  isLoading: boolean;
  onChangeText(text: string): void;
}

export function SearchField({
  target,
  isLoading,
  ...props
}: SearchFieldProps): ReactNode {
  const { tw, colors, colorScheme } = useTheme();
  const hasShortLabels = useHasShortLabels();
  const { long, short } = PLACEHOLDERS[target];
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={tw.style(FIELD_CLASSES, 'flex-1')}>
      <View style={tw`w-5 items-center`}>
        {isLoading ? (
          <ActivityIndicator aria-label="Searching" color={colors.secondary} />
        ) : (
          <Search size={20} color={colors.text} />
        )}
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={long}
        placeholder={hasShortLabels ? short : long}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        // Android otherwise replaces the screen with an editor in landscape.
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        style={[
          tw`min-w-0 flex-1 self-stretch p-0 text-text`,
          {
            fontFamily: FONTS.regular,
            fontSize: 16,
            outlineStyle: 'solid',
            outlineWidth: 0,
          },
        ]}
        {...props}
      />
      {props.value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={clearText}
          style={tw`-ml-2.5 h-11 w-11 items-center justify-center`}
        >
          <CircleX size={19} color={colors.secondary} />
        </Touchable>
      )}
    </View>
  );
}
