import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';

import { FloatingMetronomeControl } from '../components/metronome/FloatingMetronomeControl';
import { ROUTES } from '../constants/routes';
import { useColors } from '../contexts/ThemeContext';
import { ArchiveImportScreen } from '../screens/archiveImport/ArchiveImportScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { ChartEditorScreen } from '../screens/chartEditor/ChartEditorScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ManuscriptEditorScreen } from '../screens/manuscriptEditor/ManuscriptEditorScreen';
import { SetlistMatchScreen } from '../screens/setlistMatch/SetlistMatchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SplitBookScreen } from '../screens/splitBook/SplitBookScreen';
import { ScoreViewerScreen } from '../screens/viewer/ScoreViewerScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const VIEWER_OPTIONS = {
  // On Android the viewer hides at once and pops when its PDF views have settled, so the screen
  // beneath must stay visible.
  presentation: Platform.OS === 'android' ? 'transparentModal' : 'card',
  contentStyle: { backgroundColor: 'transparent' },
  animation: 'none',
  // A swipe turns the page.
  gestureEnabled: false,
};

// Dragging a crop handle must not be the swipe back.
const CAPTURE_OPTIONS = { gestureEnabled: false };

function createNavigationTheme(colors) {
  const baseTheme = colors.isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentColor,
      background: colors.screenBackground,
      card: colors.raisedBackground,
      text: colors.primaryTextColor,
      border: colors.dividerColor,
    },
  };
}

function renderStackLayout({ children, state, navigation }) {
  return (
    <>
      {children}
      <FloatingMetronomeControl state={state} navigation={navigation} />
    </>
  );
}

/** The tabs, and the full-screen routes above them. */
export function RootNavigator() {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      {/* Sheets render here, where every provider reaches them. */}
      <Portal.Host>
        <Stack.Navigator layout={renderStackLayout} screenOptions={{ headerShown: false }}>
          <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
          <Stack.Screen
            name={ROUTES.viewer}
            component={ScoreViewerScreen}
            options={VIEWER_OPTIONS}
          />
          <Stack.Screen name={ROUTES.chartEditor} component={ChartEditorScreen} />
          <Stack.Screen name={ROUTES.manuscriptEditor} component={ManuscriptEditorScreen} />
          <Stack.Screen name={ROUTES.import} component={ImportScreen} />
          <Stack.Screen name={ROUTES.capture} component={CaptureScreen} options={CAPTURE_OPTIONS} />
          <Stack.Screen name={ROUTES.splitBook} component={SplitBookScreen} />
          <Stack.Screen name={ROUTES.archiveImport} component={ArchiveImportScreen} />
          <Stack.Screen name={ROUTES.setlistMatch} component={SetlistMatchScreen} />
          <Stack.Screen name={ROUTES.categories} component={CategoriesScreen} />
          <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
}
