// Key-value storage in the fake device's memory, with Android's row limit.
import type { KeyValueStorage } from '../../packages/mobile/src/services/platform';
import type { DeviceStore } from './deviceStore';

/** Android writes a larger row, but cannot read it back. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export function createFakeStorage(store: DeviceStore): KeyValueStorage {
  return {
    async getItem(key) {
      const value = store.getState().storedItems[key] ?? null;
      if (value !== null && value.length > MAX_READABLE_LENGTH) {
        throw new Error(
          `Row "${key}" must be at most ${MAX_READABLE_LENGTH} characters, found ${value.length}`
        );
      }
      return value;
    },
    async setItem(key, value) {
      const { isStorageFull, storedItems } = store.getState();
      if (isStorageFull) {
        throw new Error(`Cannot write row "${key}": the storage is full`);
      }
      store.setState({ storedItems: { ...storedItems, [key]: value } });
    },
    async removeItem(key) {
      const { [key]: _removed, ...storedItems } = store.getState().storedItems;
      store.setState({ storedItems });
    },
  };
}
