// The phone's screen: the app's iframe, or the home screen, and the system bars.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import iconUrl from '../../../packages/map/src/linkPage/logo.svg';
import { SCREEN_MODELS } from '../phone/screenModels';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { StatusBar } from './StatusBar';
import './phone.css';

export function PhoneScreen({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const { screenSize, colorScheme, processId, isAppDark } = useStore(
    phone.store
  );
  const appState = useStore(phone.device.store, state => state.appState);
  const { width, height, insets } = SCREEN_MODELS[screenSize];
  const isRunning = processId !== null;
  const isInForeground = isRunning && appState === 'active';

  return (
    <div
      className="screen"
      data-dark={isAppDark || !isInForeground}
      style={{ width, height }}
    >
      {isRunning && (
        // An iframe's `color-scheme` is its document's preferred scheme.
        <iframe
          key={processId}
          name="app"
          title="Throughline"
          src="app.html"
          style={{ colorScheme }}
        />
      )}
      {!isInForeground && (
        <div className="home-screen">
          <button onClick={() => phone.launchApp()}>
            <img src={iconUrl} alt="" />
            Throughline
            <small>{isRunning ? 'In the background' : 'Not running'}</small>
          </button>
        </div>
      )}
      {insets.top > 0 && <StatusBar phone={phone} height={insets.top} />}
      {insets.bottom > 0 && <div className="home-bar" />}
    </div>
  );
}
