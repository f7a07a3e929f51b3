import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DevSettings {
  isOffline: boolean;
  isCameraDenied: boolean;
  isCardDeclined: boolean;
}

/** The switches that make the fakes fail. */
export type DevSettingsStore = StoreApi<DevSettings>;

export function createDevSettings(initialSettings: Partial<DevSettings> = {}): DevSettingsStore {
  return createStore(() => ({
    isOffline: false,
    isCameraDenied: false,
    isCardDeclined: false,
    ...initialSettings,
  }));
}
