import { expect, it } from '@jest/globals';
import { createFakeDevice } from '../../../../dev/fakes/fakeDevice';
import { loadSettings } from './settingsStore';

function createStorage(settings: string) {
  return createFakeDevice({ storedItems: { settings } }).services.storage;
}

it('opens format version 1', async () => {
  const storage = createStorage(
    '{"formatVersion":1,"appearance":"dark","avoid":["toll","ferry"]}'
  );
  expect(await loadSettings(storage)).toEqual({
    appearance: 'dark',
    avoid: ['toll', 'ferry'],
  });
});

it('keeps the valid fields when one is invalid', async () => {
  const storage = createStorage(
    '{"formatVersion":1,"appearance":7,"avoid":["toll"]}'
  );
  expect(await loadSettings(storage)).toEqual({
    appearance: 'system',
    avoid: ['toll'],
  });
});

it('uses the defaults for a corrupt row', async () => {
  expect(await loadSettings(createStorage('{"appear'))).toEqual({
    appearance: 'system',
    avoid: [],
  });
});
