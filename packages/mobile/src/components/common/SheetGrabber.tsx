// The handle of a sheet. A tap expands or shrinks the sheet without a drag.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Detent } from '../../helpers/sheetDetents';
import { Touchable } from './Touchable';

const NEXT_DETENT: Record<Detent, Detent> = {
  collapsed: 'half',
  half: 'expanded',
  expanded: 'half',
};

interface SheetGrabberProps {
  detent: Detent;
  onDetentChange(detent: Detent): void;
}

export function SheetGrabber({
  detent,
  onDetentChange,
}: SheetGrabberProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={detent === 'expanded' ? 'Show less' : 'Show more'}
      hitSlop={12}
      onPress={() => onDetentChange(NEXT_DETENT[detent])}
      style={tw`h-5 w-24 items-center self-center pt-2`}
    >
      <View style={tw`h-1 w-10 rounded-full bg-track`} />
    </Touchable>
  );
}
