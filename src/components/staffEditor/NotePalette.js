import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { ThemedText } from '../ThemedText';
import { createPaletteGroups } from './paletteGroups';
import { KEY_GAP, PaletteKey } from './PaletteKey';

const VALUE_GROUPS = ['duration', 'modifier'];
const COMPACT_EDIT_GROUPS = ['accidental', 'nudge', 'chord', 'measure', 'deletion'];
const FULL_EDIT_GROUPS = ['barline', 'measure', 'chord', 'nudge', 'deletion'];

// The first layout that the window is large enough for. Without the barline keys, the bar's sheet
// still has them.
const LAYOUTS = [
  {
    minWidth: 1120,
    minHeight: 500,
    hasTitles: true,
    rows: [[...VALUE_GROUPS, 'accidental', ...FULL_EDIT_GROUPS]],
  },
  {
    minWidth: 640,
    minHeight: 700,
    hasTitles: true,
    rows: [[...VALUE_GROUPS, 'accidental'], FULL_EDIT_GROUPS],
  },
  { minWidth: 720, minHeight: 0, rows: [[...VALUE_GROUPS, ...COMPACT_EDIT_GROUPS]] },
  { minWidth: 0, minHeight: 0, rows: [VALUE_GROUPS, COMPACT_EDIT_GROUPS] },
];

function KeyGroup({ title, keys, hasTitle }) {
  const styles = useStyles(createStyles);
  // Sharing only the width beyond the gaps gives every key of a row the same width.
  const widthStyle = { flexGrow: keys.length, flexBasis: (keys.length - 1) * KEY_GAP };
  return (
    <View style={[styles.group, widthStyle]}>
      {hasTitle && (
        <ThemedText
          variant="sectionLabel"
          color="tertiaryTextColor"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </ThemedText>
      )}
      <View style={styles.keys}>
        {keys.map((keyProps) => (
          <PaletteKey key={keyProps.label} {...keyProps} />
        ))}
      </View>
    </View>
  );
}

/** The keys under the staff. */
export function NotePalette({ editor, onOpenSheet }) {
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const groups = createPaletteGroups(editor, onOpenSheet);
  const { rows, hasTitles } = LAYOUTS.find(
    (layout) => width >= layout.minWidth && height >= layout.minHeight,
  );

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[styles.rows, hasTitles && styles.titledRows]}>
        {rows.map((names) => (
          <View key={names[0]} style={[styles.keys, hasTitles && styles.titledRow]}>
            {names.map((name) => (
              <KeyGroup key={name} {...groups[name]} hasTitle={hasTitles} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.cardBackground,
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
    },
    rows: { gap: KEY_GAP, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
    titledRows: { gap: SPACE.sm, padding: SPACE.md, paddingHorizontal: SPACE.md },
    titledRow: { gap: SPACE.md },
    group: { justifyContent: 'flex-end', gap: 6 },
    title: { letterSpacing: 1 },
    keys: { flexDirection: 'row', gap: KEY_GAP },
  });
