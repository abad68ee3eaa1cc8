// For Jest: renders the whole app on a fake platform.
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../packages/mobile/App';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from './fakePlatform';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Resolves on the Startup screen, with the page still loading. */
export async function renderLoadingApp(
  options?: FakePlatformOptions
): Promise<FakePlatform> {
  const platform = createFakePlatform(options);
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App services={platform.services} />
    </SafeAreaProvider>
  );
  // Lets the app finish reading its storage.
  await act(async () => {});
  return platform;
}

/** Resolves after the page has loaded. */
export async function renderApp(
  options?: FakePlatformOptions
): Promise<FakePlatform> {
  const platform = await renderLoadingApp(options);
  await platform.page.finishLoading();
  return platform;
}
