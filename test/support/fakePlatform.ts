// For Jest: platform services made of the fake device and a scripted page.
import type { DeviceState } from '../../dev/fakes/deviceStore';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import type { PlatformServices } from '../../packages/mobile/src/services/platform';
import {
  createScriptedPage,
  type RequestHandlers,
  type ScriptedPage,
} from './scriptedPage';

export const TEST_SERVER_URL = 'https://maps.example.com';

export interface FakePlatformOptions extends Partial<DeviceState> {
  handlers?: RequestHandlers;
}

export interface FakePlatform {
  services: PlatformServices;
  device: FakeDevice;
  page: ScriptedPage;
}

export function createFakePlatform({
  handlers,
  ...deviceState
}: FakePlatformOptions = {}): FakePlatform {
  const device = createFakeDevice(deviceState);
  const page = createScriptedPage(handlers);
  return {
    device,
    page,
    services: {
      ...device.services,
      serverUrl: TEST_SERVER_URL,
      WebView: page.WebView,
    },
  };
}
