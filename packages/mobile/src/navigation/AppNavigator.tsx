// The native stack of full-screen pages.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { HomeScreen } from '../screens/HomeScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { createLinking } from './linking';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

export function AppNavigator(): ReactNode {
  const services = useServices();
  const { colors, colorScheme, isMotionReduced } = useTheme();
  const linking = useMemo(() => createLinking(services), [services]);
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer linking={linking} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {/* An opaque presentation would detach the WebView below it. */}
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          }}
        >
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
