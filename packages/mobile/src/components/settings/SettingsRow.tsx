// A row of the settings list: a label, and a value or an icon at the right.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Touchable, type TouchableProps } from '../common/Touchable';

/** Beyond it, "OpenStreetMap" is wider than a row of the narrowest screen. */
export const MAX_ROW_FONT_SCALE = 1.7;

interface SettingsRowProps extends TouchableProps {
  label: string;
  color?: ColorName;
  detail?: string;
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
}

export function SettingsRow({
  label,
  color,
  detail,
  value,
  icon: Icon,
  iconColor = 'secondary',
  ...props
}: SettingsRowProps): ReactNode {
  const { tw, colors } = useTheme();
  const style = tw.style(
    'min-h-12 flex-row items-center gap-x-3 py-2',
    value !== undefined && 'flex-wrap content-center'
  );
  const content = (
    <>
      <View style={tw`shrink grow`}>
        <AppText color={color} maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="footnote" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondary" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
          {value}
        </AppText>
      )}
      {Icon && (
        <Icon size={20} color={colors[iconColor]} style={tw`shrink-0`} />
      )}
    </>
  );
  return props.onPress ? (
    <Touchable style={style} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}
