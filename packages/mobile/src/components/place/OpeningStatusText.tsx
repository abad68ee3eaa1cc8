// "Open · Closes 9 PM", in the place's own time zone.
import type { ReactNode } from 'react';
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
  return (
    <AppText variant={variant} color={color}>
      <AppText
        variant={variant}
        color={status.isOpen ? 'success' : 'error'}
        style={{ fontFamily: FONTS.semibold }}
      >
        {status.isOpen ? 'Open' : 'Closed'}
      </AppText>
      {status.detail !== undefined && ` · ${status.detail}`}
    </AppText>
  );
}
