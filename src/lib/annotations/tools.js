const INK_COLORS = ['black', 'blue', 'red', 'green', 'orange', 'purple'];

/**
 * The colours and the three widths of each tool that leaves a mark. Colours are page colour roles.
 * Widths are page units; a cue's is its text size.
 */
export const TOOL_OPTIONS = {
  pen: { colors: INK_COLORS, widths: [1.75, 3, 6] },
  highlighter: { colors: ['highlight', ...INK_COLORS.slice(1)], widths: [14, 24, 44] },
  cue: { colors: INK_COLORS, widths: [16, 20, 28] },
};

export const DEFAULT_TOOL_STYLES = {
  pen: { color: 'blue', widthIndex: 1 },
  highlighter: { color: 'highlight', widthIndex: 1 },
  cue: { color: 'red', widthIndex: 1 },
};
