import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useEdgeToEdgeStyle } from '../../hooks/useEdgeToEdgeStyle';
import { ThemedText } from '../theme/ThemedText';
import { createPaletteGroups } from './paletteGroups';
import { KEY_PADDING, PaletteKey } from './PaletteKey';

const VALUE_GROUPS = ['duration', 'modifier'];
const COMPACT_EDIT_GROUPS = ['accidental', 'pitchShift', 'chord', 'measure', 'deletion'];
const FULL_EDIT_GROUPS = ['barline', 'measure', 'chord', 'pitchShift', 'deletion'];

// The first layout that the window is large enough for. Each keeps its keys 44 points wide or more.
// Without the barline keys, the bar's sheet still has them.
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
  { minWidth: 356, minHeight: 0, rows: [VALUE_GROUPS, COMPACT_EDIT_GROUPS] },
  {
    minWidth: 0,
    minHeight: 0,
    rows: [
      ['duration', 'deletion'],
      ['modifier', 'accidental'],
      ['pitchShift', 'chord', 'measure'],
    ],
  },
];

function KeyGroup({ title, keys, hasTitle }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.group, { flex: keys.length }]}>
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
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const groups = createPaletteGroups(editor, onOpenSheet);
  const { rows, hasTitles } = LAYOUTS.find(
    (layout) => width - insets.left - insets.right >= layout.minWidth && height >= layout.minHeight,
  );

  return (
    <View style={[styles.bar, edgeToEdgeStyle, { paddingBottom: insets.bottom }]}>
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
    rows: { paddingHorizontal: KEY_PADDING, paddingVertical: SPACE.xs },
    titledRows: { gap: SPACE.xs, paddingHorizontal: 14, paddingVertical: 14 },
    titledRow: { gap: SPACE.md - 2 * KEY_PADDING },
    group: { justifyContent: 'flex-end', gap: SPACE.xs },
    title: { letterSpacing: 1, marginLeft: KEY_PADDING },
    keys: { flexDirection: 'row' },
  });
