/** Every page is this many units wide, on every device. */
export const PAGE_WIDTH = 1000;

/** The height of a generated page, unless one system needs more. */
export const PAGE_HEIGHT = 1300;

/** The colour for each role that a shape's `color` can name. */
export const PAGE_COLORS = {
  day: {
    background: '#FDFCF8',
    foreground: '#16181D',
    muted: '#4A5262',
    faint: '#A6ACB9',
    error: '#C92A2A',
    accent: '#1B78B5',
    black: '#16181D',
    blue: '#1C5FD4',
    red: '#D22F2F',
    green: '#1E9160',
    orange: '#F08C1A',
    purple: '#8B4FD6',
    highlight: '#FFD21F',
    cue: '#F2C46D',
    cueText: '#16181D',
  },
  night: {
    background: '#000000',
    foreground: '#E9EBEF',
    muted: '#A8B2C4',
    faint: '#5B6475',
    error: '#F58B8B',
    accent: '#4DB2EE',
    black: '#E9EBEF',
    blue: '#7DB1FF',
    red: '#FF8A8A',
    green: '#6EE7B7',
    orange: '#FFB562',
    purple: '#C6A2FF',
    highlight: '#FFD21F',
    cue: '#F2C46D',
    cueText: '#16181D',
  },
};
