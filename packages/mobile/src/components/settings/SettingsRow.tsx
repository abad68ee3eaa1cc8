// A row of the settings list: a label, and a value or an icon at the right.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Touchable, type TouchableProps } from '../common/Touchable';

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
  const style = tw`min-h-12 flex-row items-center gap-3 py-2`;
  const content = (
    <>
      <View style={tw`shrink grow`}>
        <AppText color={color}>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="footnote" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="secondary" style={tw`shrink text-right`}>
          {value}
        </AppText>
      )}
      {Icon && <Icon size={20} color={colors[iconColor]} />}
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
