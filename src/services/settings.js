import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseSettings } from '../lib/settings';

const SETTINGS_KEY = 'settings';

/** Resolves to the stored settings. Unreadable settings must not keep a musician from the library. */
export async function loadSettings() {
  try {
    return parseSettings(JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY)));
  } catch (error) {
    console.warn(`Settings were not read, so the defaults apply: ${error.message}`);
    return parseSettings({});
  }
}

export function saveSettings(settings) {
  return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
