// Covers the map while it loads, and explains when it cannot.
import { PRIMARY_COLOR } from '@throughline/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppLogo } from '../components/AppLogo';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IconBadge } from '../components/common/IconBadge';
import { useMap, useMapState } from '../context/MapContext';
import { useTheme } from '../context/ThemeContext';
import { useTripSummary } from '../context/TripContext';
import { useScreenLayout } from '../hooks/useScreenLayout';

export function StartupScreen(): ReactNode {
  const { tw } = useTheme();
  const { safeArea } = useScreenLayout();
  const hasFailed = useMapState(state => state.pageStatus === 'failed');

  return (
    <View
      style={[
        tw`absolute inset-0 items-center bg-background px-4`,
        { paddingTop: safeArea.top, paddingBottom: safeArea.bottom + 16 },
      ]}
    >
      {hasFailed ? <NoConnection /> : <Loading />}
    </View>
  );
}

function Loading(): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-1 items-center justify-center gap-4`}>
      <AppLogo size={96} />
      <AppText variant="title">Throughline</AppText>
      <ActivityIndicator
        aria-label="Loading the map"
        color={colors.secondary}
        style={tw`mt-2`}
      />
    </View>
  );
}

function NoConnection(): ReactNode {
  const { tw, colors } = useTheme();
  const { isLandscape } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const { pageLoader } = useMap();
  const { destinationLabel } = useTripSummary();
  const isCrowded = isLandscape || fontScale > 1;
  const messageStyle = tw.style('text-center', !isCrowded && 'max-w-60');

  return (
    <View style={tw`w-full max-w-110 flex-1`}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={tw`grow items-center justify-center gap-2 py-4`}
      >
        <View
          style={tw.style(
            'items-center justify-center rounded-full bg-tint',
            isCrowded ? 'h-16 w-16' : 'mb-4 h-24 w-24'
          )}
        >
          <WifiOff size={isCrowded ? 30 : 44} color={colors.link} />
        </View>
        <AppText
          role="heading"
          aria-live="polite"
          variant="title"
          style={messageStyle}
        >
          A connection is needed to start
        </AppText>
        <AppText
          color="secondary"
          maxFontSizeMultiplier={1.6}
          style={messageStyle}
        >
          Check your Wi-Fi or mobile data, then try again.
        </AppText>
        {destinationLabel !== null && (
          <View
            accessible
            style={tw`mt-5 flex-row items-center gap-3 self-stretch rounded-2xl bg-alternate p-4`}
          >
            <IconBadge
              icon={Navigation}
              backgroundColor={PRIMARY_COLOR}
              size={40}
            />
            <View style={tw`flex-1`}>
              <AppText
                variant="headline"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                Drive to {destinationLabel}
              </AppText>
              <AppText
                variant="footnote"
                color="secondary"
                maxFontSizeMultiplier={1.4}
              >
                Your trip can resume once you’re online.
              </AppText>
            </View>
          </View>
        )}
      </ScrollView>
      <Button label="Retry" onPress={pageLoader.reloadPage} style={tw`mt-2`} />
    </View>
  );
}
