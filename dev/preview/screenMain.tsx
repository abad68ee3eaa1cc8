// Entry point for tests: the phone's screen alone, filling the window.
import { createRoot } from 'react-dom/client';
import { SimulatedPhone, type PhoneOptions } from './phone/simulatedPhone';
import { PhoneScreen } from './ui/PhoneScreen';
import './ui/base.css';

declare global {
  interface Window {
    /** Set by the test harness before this script runs. */
    phoneOptions: PhoneOptions;
  }
}

const phone = new SimulatedPhone(window.phoneOptions);
window.simulatedPhone = phone;
phone.launchApp();

createRoot(document.getElementById('root')!).render(
  <PhoneScreen phone={phone} />
);
