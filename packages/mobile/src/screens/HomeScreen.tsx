// The one map, with the screens that are drawn over it.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Toast } from '../components/common/Toast';
import { LinkOpener } from '../components/LinkOpener';
import { MapView } from '../components/MapView';
import { useMapState } from '../context/MapContext';
import { useTheme } from '../context/ThemeContext';
import { useTripSummary } from '../context/TripContext';
import { createOverlayNavigator } from '../navigation/createOverlayNavigator';
import { TripScreens } from '../navigation/TripScreens';
import type { RootParamList } from '../navigation/types';
import { MapScreen } from './MapScreen';
import { NavigationScreen } from './NavigationScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import { RoutePreviewScreen } from './RoutePreviewScreen';
import { SearchResultsScreen } from './SearchResultsScreen';
import { StartupScreen } from './StartupScreen';

const Overlay = createOverlayNavigator();

export function HomeScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootParamList, 'Home'>): ReactNode {
  const link = route.params?.link;
  const { isLoaded, isDriving, isResumePromptOpen } = useTripSummary();
  const { tw } = useTheme();
  const isMapReady = useMapState(state => state.pageStatus === 'ready');
  // A link's question replaces the resume prompt of a drive that is running,
  // and waits for that of a stored trip.
  const canOpenLink =
    isMapReady && isLoaded && (isDriving || !isResumePromptOpen);
  const isOpeningLink = link !== undefined && canOpenLink;

  return (
    <View style={tw`flex-1`}>
      <View aria-hidden={!isMapReady} style={tw`flex-1`}>
        <MapView />
        <Overlay.Navigator
          layout={({ navigation: overlayNavigation, children }) => (
            <TripScreens
              navigation={overlayNavigation}
              isResumePromptHidden={isOpeningLink}
            >
              {children}
            </TripScreens>
          )}
        >
          <Overlay.Screen name="Map" component={MapScreen} />
          <Overlay.Screen
            name="SearchResults"
            component={SearchResultsScreen}
          />
          <Overlay.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <Overlay.Screen name="RoutePreview" component={RoutePreviewScreen} />
          <Overlay.Screen name="Navigation" component={NavigationScreen} />
        </Overlay.Navigator>
        <Toast />
      </View>
      {isOpeningLink && (
        <LinkOpener
          link={link}
          onResetScreens={routes => navigation.setParams({ state: { routes } })}
          onDone={() => navigation.setParams({ link: undefined })}
        />
      )}
      {!isMapReady && <StartupScreen />}
    </View>
  );
}
