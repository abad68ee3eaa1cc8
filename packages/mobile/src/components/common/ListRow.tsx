// A pressable row with a badge, a title and an optional detail line.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  badge: ReactNode;
  title: string;
  detail?: string;
}

export function ListRow({
  badge,
  title,
  detail,
  style,
  ...props
}: ListRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      style={[tw`min-h-14 flex-row items-center gap-3 py-1`, style]}
      {...props}
    >
      {badge}
      <View style={tw`flex-1`}>
        <AppText
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="footnote"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
