import { createContext, useContext, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../locales';
import { useRecordStore } from './ServicesProvider';

const SettingsContext = createContext(null);

/** Provides the settings, and an i18next instance that follows settings.language. */
export default function SettingsProvider({ children }) {
  const store = useRecordStore();
  const settings = useSyncExternalStore(store.subscribe, store.getSettings);
  const [i18n] = useState(() => createI18n(settings.language));

  useLayoutEffect(() => {
    i18n.changeLanguage(settings.language);
  }, [i18n, settings.language]);

  const value = useMemo(
    () => ({
      settings,
      updateSettings: (changes) => {
        store.update({ settings: (current) => ({ ...current, ...changes }) });
      },
    }),
    [settings, store],
  );

  return (
    <SettingsContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SettingsContext>
  );
}

export function useSettings() {
  return useContext(SettingsContext);
}
