// Controls for the car, the phone's conditions, the app's process and the screen.
import {
  Bug,
  ChevronLeft,
  CornerUpRight,
  House,
  Pause,
  Play,
  Power,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SIGNAL_PATH, type Signal } from '../../devServer/previewApi';
import { SCREEN_MODELS, type ScreenSize } from '../phone/screenModels';
import { METERS_PER_SECOND_PER_MPH } from '../phone/simulatedCar';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { ActionButton, Card, SegmentedControl, Toggle } from './controls';

interface Props {
  phone: SimulatedPhone;
}

const SPEEDS_MPH = [20, 35, 70];
const TIME_SCALES = [1, 3, 10, 50];
const FONT_SCALES = [1, 1.35, 2];

export function ControlPanel({ phone }: Props): ReactElement {
  return (
    <aside className="panel">
      <DriveCard phone={phone} />
      <ConditionsCard phone={phone} />
      <ProcessCard phone={phone} />
      <DisplayCard phone={phone} />
    </aside>
  );
}

function DriveCard({ phone: { car } }: Props): ReactElement {
  const { motion, hasRoute, speedMps, timeScale } = useStore(car.store);
  const isDriving = motion === 'driving';
  return (
    <Card title="Simulated drive">
      <div className="buttons">
        <ActionButton
          icon={isDriving ? Pause : Play}
          label={isDriving ? 'Pause' : 'Drive'}
          isPrimary
          isDisabled={!hasRoute && !isDriving}
          onClick={() => (isDriving ? car.pause() : car.startDriving())}
        />
        <ActionButton
          icon={CornerUpRight}
          label="Miss a turn"
          isDisabled={motion === 'parked'}
          onClick={() => car.missNextTurn()}
        />
      </div>
      <SegmentedControl
        label="Speed"
        options={SPEEDS_MPH.map(mph => ({
          value: mph * METERS_PER_SECOND_PER_MPH,
          label: `${mph} mph`,
        }))}
        value={speedMps}
        onChange={value => car.store.setState({ speedMps: value })}
      />
      <SegmentedControl
        label="Time"
        options={TIME_SCALES.map(value => ({ value, label: `${value}×` }))}
        value={timeScale}
        onChange={value => car.store.setState({ timeScale: value })}
      />
      {!hasRoute && <p>Get directions in the app, then drive them here.</p>}
    </Card>
  );
}

function ConditionsCard({ phone }: Props): ReactElement {
  const { signal, isLocationDenied } = useStore(phone.store);
  const hasVoice = useStore(phone.device.store, state => state.hasVoice);
  const hasGps = useStore(phone.car.store, state => state.hasGps);

  async function setSignal(nextSignal: Signal): Promise<void> {
    // Without credentials the browser uses another connection pool, so this
    // request does not queue behind the ones that hang.
    await fetch(SIGNAL_PATH + nextSignal, {
      method: 'PUT',
      credentials: 'omit',
    });
    phone.store.setState({ signal: nextSignal });
  }

  return (
    <Card title="Conditions">
      <SegmentedControl<Signal>
        label="Signal"
        options={[
          { value: 'online', label: 'Good' },
          { value: 'hanging', label: 'Hanging' },
          { value: 'offline', label: 'None' },
        ]}
        value={signal}
        onChange={setSignal}
      />
      <Toggle
        label="Deny location"
        isOn={isLocationDenied}
        onChange={isOn => phone.setLocationDenied(isOn)}
      />
      <Toggle
        label="No GPS reception"
        isOn={!hasGps}
        onChange={isOn => phone.car.store.setState({ hasGps: !isOn })}
      />
      <Toggle
        label="No voice installed"
        isOn={!hasVoice}
        onChange={isOn => phone.device.store.setState({ hasVoice: !isOn })}
      />
    </Card>
  );
}

function ProcessCard({ phone }: Props): ReactElement {
  const isRunning = useStore(phone.store, state => state.processId !== null);
  const appState = useStore(phone.device.store, state => state.appState);
  const isInForeground = isRunning && appState === 'active';
  return (
    <Card title="Interruptions">
      <div className="buttons">
        <ActionButton
          icon={Power}
          label={isRunning ? 'Force-stop' : 'Launch'}
          onClick={() => (isRunning ? phone.forceStopApp() : phone.launchApp())}
        />
        <ActionButton
          icon={House}
          label={appState === 'active' ? 'Background' : 'Return'}
          isDisabled={!isRunning}
          onClick={() =>
            phone.device.setAppState(isInForeground ? 'background' : 'active')
          }
        />
        <ActionButton
          icon={Bug}
          label="Kill renderer"
          isDisabled={!isRunning}
          onClick={() => phone.killRenderer()}
        />
        <ActionButton
          icon={ChevronLeft}
          label="Back button"
          isDisabled={!isInForeground}
          onClick={() => phone.pressBack()}
        />
      </div>
    </Card>
  );
}

function DisplayCard({ phone }: Props): ReactElement {
  const { screenSize, colorScheme, fontScale } = useStore(phone.store);
  return (
    <Card title="Display">
      <SegmentedControl
        label="Screen"
        options={Object.entries(SCREEN_MODELS).map(([size, { label }]) => ({
          value: size as ScreenSize,
          label,
        }))}
        value={screenSize}
        onChange={value => phone.store.setState({ screenSize: value })}
      />
      <SegmentedControl<typeof colorScheme>
        label="Theme"
        options={[
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
        value={colorScheme}
        onChange={value => phone.store.setState({ colorScheme: value })}
      />
      <SegmentedControl
        label="Text"
        options={FONT_SCALES.map(value => ({
          value,
          label: `${Math.round(value * 100)}%`,
        }))}
        value={fontScale}
        onChange={value => phone.setFontScale(value)}
      />
    </Card>
  );
}
