// The app's entry point in the preview. It runs in its own iframe, so that
// removing the iframe ends it as completely as a force-stop does.
import { useEffect, type ReactElement } from 'react';
import { AppRegistry, useColorScheme } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '../../../packages/mobile/App';
import type { PlatformServices } from '../../../packages/mobile/src/services/platform';
import { createFrameWebView } from '../../fakes/frameWebView';
import { SCREEN_MODELS } from '../phone/screenModels';
import { applyFontScale } from './applyFontScale';
import '../fonts.css';
import './app.css';

const phone = window.parent.simulatedPhone;

const services: PlatformServices = {
  ...phone.device.services,
  serverUrl: window.location.origin,
  WebView: createFrameWebView(phone),
};

function Root(): ReactElement {
  const screenSize = useStore(phone.store, state => state.screenSize);
  const { width, height, insets } = SCREEN_MODELS[screenSize];
  const isAppDark = useColorScheme() === 'dark';
  useEffect(() => phone.store.setState({ isAppDark }), [isAppDark]);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

applyFontScale(phone.store.getState().fontScale);
AppRegistry.registerComponent('Throughline', () => Root);
AppRegistry.runApplication('Throughline', {
  rootTag: document.getElementById('root'),
});
