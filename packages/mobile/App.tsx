// The root component. The entry point passes in the platform's services.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MapProvider } from './src/context/MapContext';
import { ServicesContext } from './src/context/ServicesContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { TripProvider } from './src/context/TripContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { PlatformServices } from './src/services/platform';

export function App({ services }: { services: PlatformServices }): ReactNode {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ServicesContext value={services}>
        <ToastProvider>
          <SettingsProvider>
            <ThemeProvider>
              <MapProvider>
                <TripProvider>
                  <AppNavigator />
                </TripProvider>
              </MapProvider>
            </ThemeProvider>
          </SettingsProvider>
        </ToastProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
