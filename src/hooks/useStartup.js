import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { FONT_ASSETS } from '../constants/fontAssets';
import { openStorage } from '../services/openStorage';
import { loadSettings } from '../services/settings';

const FONT_FILES = { ...Ionicons.font, ...FONT_ASSETS };

/** Loads fonts, settings and storage behind the splash screen. Fields are absent until then. */
export function useStartup(adapters) {
  // After a font error the system font applies, which is better than no music.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [result, setResult] = useState(null);

  const startApp = useCallback(() => {
    Promise.all([openStorage(adapters), loadSettings()]).then(
      ([storage, settings]) => setResult({ storage, settings }),
      (error) => setResult({ error }),
    );
  }, [adapters]);

  useEffect(startApp, [startApp]);

  const isFinished = result !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isFinished) SplashScreen.hide();
  }, [isFinished]);

  return isFinished ? { ...result, retry: startApp } : {};
}
