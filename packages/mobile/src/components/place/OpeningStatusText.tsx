// "Open · Closes 9 PM", in the place's own time zone.
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { OpeningStatus } from '../../helpers/openingHours';
import { FONTS, type ColorName, type TextVariant } from '../../theme/theme';
import { AppText } from '../common/AppText';

interface OpeningStatusTextProps {
  status: OpeningStatus;
  variant: TextVariant;
  color: ColorName;
}

export function OpeningStatusText({
  status,
  variant,
  color,
}: OpeningStatusTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <AppText variant={variant} color={color}>
      <Text
        style={{
          color: status.isOpen ? colors.success : colors.error,
          fontFamily: FONTS.semibold,
        }}
      >
        {status.isOpen ? 'Open' : 'Closed'}
      </Text>
      {status.detail !== undefined && ` · ${status.detail}`}
    </AppText>
  );
}
