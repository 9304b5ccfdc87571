import { StyleSheet } from 'react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackProvider } from './src/components/feedback/FeedbackProvider';
import { AdaptersContext } from './src/contexts/AdaptersContext';
import { PedalProvider } from './src/contexts/PedalContext';
import { PlaybackProvider } from './src/contexts/PlaybackContext';
import { SettingsProvider } from './src/contexts/SettingsContext';
import { StorageProvider } from './src/contexts/StorageContext';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RenderErrorScreen } from './src/screens/recovery/RenderErrorScreen';
import { StartupErrorScreen } from './src/screens/recovery/StartupErrorScreen';

function AppContent({ adapters }) {
  const { storage, settings, error, retry } = useStartup(adapters);
  if (error) return <StartupErrorScreen error={error} onRetry={retry} />;
  if (!storage) return null;

  return (
    <SettingsProvider initialSettings={settings}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        <StorageProvider storage={storage}>
          <FeedbackProvider>
            <PlaybackProvider>
              <PedalProvider>
                <RootNavigator />
              </PedalProvider>
            </PlaybackProvider>
          </FeedbackProvider>
        </StorageProvider>
      </ErrorBoundary>
    </SettingsProvider>
  );
}

/** The whole app. `adapters` is everything that differs between a phone, the preview and a test. */
export function App({ adapters }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <AppContent adapters={adapters} />
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
