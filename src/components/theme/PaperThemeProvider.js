import { useMemo } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  Portal,
  ThemeProvider,
} from 'react-native-paper';

import { FONTS } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from './Icon';

// Each font file has one weight. Asking for another makes Android fall back to the system font.
const PAPER_FONTS = configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } });
// The calendar asks for icons by their Material names.
const IONICON_NAMES = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};
const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <Icon name={IONICON_NAMES[name] ?? name} size={size} color={color} />
  ),
};

function createPaperTheme(colors) {
  const baseTheme = colors.isDark ? MD3DarkTheme : MD3LightTheme;
  const elevationLevels = Object.keys(baseTheme.colors.elevation);
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentColor,
      onPrimary: colors.cardBackground,
      primaryContainer: colors.accentBackground,
      onPrimaryContainer: colors.onAccentColor,
      secondaryContainer: colors.raisedBackground,
      onSecondaryContainer: colors.primaryTextColor,
      background: colors.screenBackground,
      onBackground: colors.primaryTextColor,
      surface: colors.cardBackground,
      onSurface: colors.primaryTextColor,
      surfaceVariant: colors.raisedBackground,
      // The calendar draws its month in this colour at 70% opacity.
      onSurfaceVariant: colors.primaryTextColor,
      outline: colors.trackColor,
      outlineVariant: colors.dividerColor,
      error: colors.errorColor,
      backdrop: colors.backdropColor,
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.cardBackground])),
    },
  };
}

function usePaperTheme() {
  const colors = useColors();
  return useMemo(() => createPaperTheme(colors), [colors]);
}

/** Themes react-native-paper from the app's tokens. */
export function PaperThemeProvider({ children }) {
  return (
    <PaperProvider theme={usePaperTheme()} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}

/** Hosts sheets and dialogs in the nearest theme, where that can differ from the app's. */
export function ThemedPortalHost({ children }) {
  return (
    <ThemeProvider theme={usePaperTheme()}>
      <Portal.Host>{children}</Portal.Host>
    </ThemeProvider>
  );
}
