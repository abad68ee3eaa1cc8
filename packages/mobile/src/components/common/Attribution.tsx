// The credit for the map data, which stays visible above every sheet.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMapState } from '../../context/MapContext';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../theme/theme';
import { AppText } from './AppText';

export function Attribution(): ReactNode {
  const { tw } = useTheme();
  const attribution = useMapState(state => state.attribution);
  return (
    <View
      style={[
        tw`self-start rounded-md bg-background/90 px-1.5 py-0.5`,
        { pointerEvents: 'none' },
      ]}
    >
      <AppText
        variant="caption"
        color="secondary"
        allowFontScaling={false}
        style={{ fontFamily: FONTS.regular, fontSize: 10 }}
      >
        {attribution}
      </AppText>
    </View>
  );
}
