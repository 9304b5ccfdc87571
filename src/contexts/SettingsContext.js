import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { createColors } from '../constants/theme';
import { parseSettings } from '../lib/settings';
import { saveSettings } from '../services/settings';
import { ThemeContext } from './ThemeContext';

const SettingsContext = createContext(null);

/** Provides the settings and the theme that they select, and stores each change. */
export function SettingsProvider({ initialSettings, children }) {
  const [settings, setSettings] = useState(initialSettings);
  const [saveError, setSaveError] = useState(null);

  useEffect(() => {
    if (settings !== initialSettings) saveSettings(settings).catch(setSaveError);
  }, [settings, initialSettings]);

  const updateSettings = useCallback((changes) => {
    setSettings((previousSettings) => parseSettings({ ...previousSettings, ...changes }));
  }, []);

  const { appearance, accent } = settings;
  const colors = useMemo(() => createColors(appearance, accent), [appearance, accent]);
  const value = useMemo(
    () => ({ settings, updateSettings, saveError }),
    [settings, updateSettings, saveError],
  );

  return (
    <SettingsContext value={value}>
      <ThemeContext value={colors}>{children}</ThemeContext>
    </SettingsContext>
  );
}

/** Returns `{ settings, updateSettings(changes) }`. `lib/settings.js` lists the keys. */
export function useSettings() {
  return useContext(SettingsContext);
}
