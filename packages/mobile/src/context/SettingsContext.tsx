// The user's settings. Children render once the stored settings have loaded.
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  loadSettings,
  saveSettings,
  type Settings,
} from '../services/settingsStore';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsValue {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

const SettingsContext = createContext<SettingsValue | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const showToast = useShowToast();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void loadSettings(storage).then(setSettings);
  }, [storage]);

  const value = useMemo<SettingsValue | null>(
    () =>
      settings && {
        settings,
        updateSettings(changes) {
          const updatedSettings = { ...settings, ...changes };
          setSettings(updatedSettings);
          saveSettings(storage, updatedSettings).catch(() =>
            showToast('Couldn’t save this setting for next time')
          );
        },
      },
    [settings, storage, showToast]
  );

  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
