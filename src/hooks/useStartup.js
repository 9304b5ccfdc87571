import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { openStorage } from '../services/openStorage';
import { loadSettings } from '../services/settings';

const FONT_FILES = {
  ...Ionicons.font,
  BarlowCondensed_600SemiBold,
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  JetBrainsMono_500Medium,
};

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
