// The app on a phone: real safe-area insets and real platform services.
import type { ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from '../App';
import { serverUrl } from '../app.json';
import { parseServerUrl } from './config/serverUrl';
import { createNativeServices } from './services/native/nativeServices';

const services = createNativeServices(parseServerUrl(serverUrl));

export function NativeRoot(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}
