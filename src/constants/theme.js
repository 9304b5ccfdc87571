const DARK_FOREGROUNDS = {
  isDark: true,
  primaryTextColor: '#F4F6FA',
  secondaryTextColor: '#A8B2C4',
  tertiaryTextColor: '#939DB0',
  successColor: '#6EE7B7',
  warningColor: '#F2C46D',
  errorColor: '#F58B8B',
  noteColor: '#3FC1CE',
  backdropColor: '#000000A6',
};

export const APPEARANCES = {
  slate: {
    ...DARK_FOREGROUNDS,
    screenBackground: '#171A21',
    cardBackground: '#212630',
    raisedBackground: '#2A303C',
    dividerColor: '#333B4A',
    trackColor: '#465064',
  },
  black: {
    ...DARK_FOREGROUNDS,
    screenBackground: '#000000',
    cardBackground: '#111317',
    raisedBackground: '#1C1F26',
    dividerColor: '#2A2F39',
    trackColor: '#3D4554',
  },
  light: {
    isDark: false,
    screenBackground: '#F1F3F7',
    cardBackground: '#FFFFFF',
    raisedBackground: '#E8ECF2',
    dividerColor: '#D5DBE5',
    trackColor: '#B4BDCC',
    primaryTextColor: '#161A22',
    secondaryTextColor: '#454F61',
    tertiaryTextColor: '#566074',
    successColor: '#0A6141',
    warningColor: '#734D00',
    errorColor: '#A82019',
    noteColor: '#0A5F68',
    backdropColor: '#161A2266',
  },
};

// `onDark` and `onLight` colour text and icons; `fill` sits under a white label.
export const ACCENTS = {
  blue: { onDark: '#4DB2EE', onLight: '#125A8B', fill: '#1B78B5' },
  teal: { onDark: '#3FC1CE', onLight: '#0A5F68', fill: '#127884' },
  violet: { onDark: '#B0A4F7', onLight: '#5443B3', fill: '#6757C9' },
  rose: { onDark: '#EE9DB9', onLight: '#962B53', fill: '#B2456F' },
  sand: { onDark: '#E6B36C', onLight: '#754A0C', fill: '#946218' },
};

/** Returns a translucent background for text or an icon of the six-digit hex `color`. */
export function getTint(color) {
  return `${color}1F`;
}

/** Returns the colour tokens of an appearance and an accent. */
export function createColors(appearance, accent) {
  const baseColors = APPEARANCES[appearance];
  const accentColor = ACCENTS[accent][baseColors.isDark ? 'onDark' : 'onLight'];
  return {
    ...baseColors,
    accentColor,
    accentBackground: ACCENTS[accent].fill,
    accentTint: getTint(accentColor),
    onAccentColor: '#FFFFFF',
  };
}

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADIUS = { badge: 8, control: 12, card: 16, sheet: 20, round: 999 };

export const SIZE = {
  touchTarget: 44,
  stageControl: 56,
  icon: 22,
  hairline: 1,
  tabBarHeight: 56,
  sidebarWidth: 272,
  sheetWidth: 520,
  formWidth: 680,
  twoPaneMinWidth: 768,
  spaciousMinWidth: 1000,
  tallLayoutMinHeight: 500,
  // The bottom padding with which a list's last row scrolls clear of the floating metronome.
  floatingControlClearance: 108,
};

export const OPACITY = { pressed: 0.6, disabled: 0.4 };

export const FONTS = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  chord: 'BarlowCondensed_600SemiBold',
  accidental: 'GigstaveAccidentals',
  mono: 'JetBrainsMono_500Medium',
};

export const TEXT_STYLES = {
  pageTitle: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
};
