// The WebView with the map page, and a fade that keeps the status bar legible.
import { RECOVERY_PARAMETER } from '@throughline/shared';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useMap, useMapState } from '../context/MapContext';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

export function MapView(): ReactNode {
  const { WebView, serverUrl } = useServices();
  const { tw, colors, colorScheme, isMotionReduced } = useTheme();
  const { bridge, pageLoader, webViewRef } = useMap();
  const pageLoad = useMapState(state => state.pageLoad);
  const { top } = useSafeAreaInsets();

  useEffect(() => pageLoader.watchLoad(), [pageLoader, pageLoad]);
  useEffect(
    () => bridge.hold({ type: 'setAppearance', colorScheme, isMotionReduced }),
    [bridge, colorScheme, isMotionReduced]
  );

  return (
    <View style={tw`absolute inset-0`}>
      <WebView
        key={pageLoad.key}
        ref={webViewRef}
        url={`${serverUrl}/${pageLoad.isRecovery ? `?${RECOVERY_PARAMETER}=1` : ''}`}
        backgroundColor={colors.land}
        onMessage={json => bridge.receive(json)}
        onLoadError={pageLoader.reportLoadError}
        onRendererGone={pageLoader.reportRendererGone}
      />
      <View
        style={[
          tw`absolute inset-x-0 top-0`,
          { height: top * 1.3, pointerEvents: 'none' },
        ]}
      >
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="statusBarFade" x1="0" y1="0" x2="0" y2="1">
              <Stop
                offset="0.4"
                stopColor={colors.background}
                stopOpacity={0.9}
              />
              <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#statusBarFade)" />
        </Svg>
      </View>
    </View>
  );
}
