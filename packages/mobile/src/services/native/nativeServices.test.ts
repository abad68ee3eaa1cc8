// The adapters over React Native's own modules, which its Jest preset mocks.
import { expect, jest, test } from '@jest/globals';
import { AppState, Linking, Share } from 'react-native';
import { createNativeServices } from './nativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-tts', () => ({}));
jest.mock('react-native-webview', () => ({}));

const services = createNativeServices('https://maps.example.com');

function reportAppStates(nativeStates) {
  const reportedStates = [];
  services.subscribeToAppState(state => reportedStates.push(state));
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  nativeStates.forEach(emitChange);
  return reportedStates;
}

test('reports a visit to the background once in each direction', () => {
  expect(
    reportAppStates(['inactive', 'background', 'inactive', 'active'])
  ).toEqual(['background', 'active']);
});

test('does not report a system dialog on iOS', () => {
  expect(reportAppStates(['inactive', 'active'])).toEqual([]);
});

test('shares text as the message, since Android ignores a URL field', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await services.shareText('https://maps.example.com/p#1,2');
  expect(share).toHaveBeenCalledWith({
    message: 'https://maps.example.com/p#1,2',
  });
});

test("passes on a link event's URL", () => {
  const listener = jest.fn();
  services.linking.subscribe(listener);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  emitUrl({ url: 'geo:32.2,-110.9' });
  expect(listener).toHaveBeenCalledWith('geo:32.2,-110.9');
});
