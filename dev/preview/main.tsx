// Entry point of the preview: the app in a phone frame, with its controls.
import { createRoot } from 'react-dom/client';
import { STATUS_PATH, type PreviewStatus } from '../devServer/previewApi';
import { SimulatedPhone } from './phone/simulatedPhone';
import { ControlPanel } from './ui/ControlPanel';
import { OutputPanel } from './ui/OutputPanel';
import { PhoneFrame } from './ui/PhoneFrame';
import './ui/base.css';
import './ui/panels.css';

const status = (await (await fetch(STATUS_PATH)).json()) as PreviewStatus;
const prefersDark = matchMedia('(prefers-color-scheme: dark)').matches;

const phone = new SimulatedPhone({
  position: status.startPosition,
  settings: {
    signal: status.signal,
    colorScheme: prefersDark ? 'dark' : 'light',
  },
});
window.simulatedPhone = phone;
phone.launchApp();

createRoot(document.getElementById('root')!).render(
  <main className="workbench">
    <ControlPanel phone={phone} />
    <PhoneFrame phone={phone} />
    <OutputPanel phone={phone} status={status} />
  </main>
);
