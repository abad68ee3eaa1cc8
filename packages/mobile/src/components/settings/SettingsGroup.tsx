// A titled group of rows in the settings list, with an optional footnote.
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function SettingsGroup({
  title,
  footnote,
  children,
}: SettingsGroupProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="overline"
          color="secondary"
          style={tw`px-4`}
        >
          {title}
        </AppText>
      )}
      <View style={tw`rounded-2xl bg-alternate pl-4`}>
        {Children.toArray(children).map((row, index) => (
          <View
            key={index}
            style={tw.style('pr-4', index > 0 && 'border-t border-track/60')}
          >
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="footnote" color="secondary" style={tw`px-4`}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
