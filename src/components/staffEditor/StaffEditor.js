import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PAGE_COLORS } from '../../constants/pageColors';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { getKeyFifths, getKeyFromFifths, isMinorKey } from '../../lib/chords/keys';
import { UndoRedoButtons } from '../controls/UndoRedoButtons';
import { KeyPickerSheet } from '../keys/KeyPickerSheet';
import { EditorHeader } from '../layout/EditorHeader';
import { ScreenLayout } from '../layout/ScreenLayout';
import { OptionSheet } from '../sheets/OptionSheet';
import { ChordSheet } from './ChordSheet';
import { MeasureSheet } from './MeasureSheet';
import { NotePalette } from './NotePalette';
import { StaffSettings } from './StaffSettings';
import { SystemList } from './SystemList';
import { TimeSheet } from './TimeSheet';
import { useStaffEditor } from './useStaffEditor';

// From this width, the clef, key and time buttons fit in the header.
const HEADER_SETTINGS_MIN_WIDTH = 720;
const SETTING_LABELS_MIN_WIDTH = 1000;

const CLEF_OPTIONS = [
  { value: 'treble', label: 'Treble' },
  { value: 'bass', label: 'Bass' },
];

function ClefSheet({ editor: { manuscript, commit }, onClose }) {
  return (
    <OptionSheet
      title="Clef"
      options={CLEF_OPTIONS}
      value={manuscript.clef}
      onChange={(clef) => clef !== manuscript.clef && commit({ ...manuscript, clef })}
      onClose={onClose}
    />
  );
}

function KeySheet({ editor: { manuscript, commit }, onClose }) {
  const currentKey = getKeyFromFifths(manuscript.keyFifths, manuscript.isMinor);

  function changeKey(key) {
    if (key === currentKey) return;
    commit({ ...manuscript, keyFifths: getKeyFifths(key), isMinor: isMinorKey(key) });
  }

  return (
    <KeyPickerSheet
      message="Notes that you have written keep their pitch."
      clearLabel={null}
      value={currentKey}
      onChange={changeKey}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  clef: ClefSheet,
  key: KeySheet,
  time: TimeSheet,
  measure: MeasureSheet,
  chord: ChordSheet,
};

/**
 * A full-screen editor for one staff of notes: a manuscript, or an inserted stave. It starts from
 * `initialValue` (see createManuscript) and calls `onChange(manuscript)` after each edit.
 *
 * `headerStart` and `headerEnd` go at the ends of its header, and `heading` above the first system.
 */
export function StaffEditor({
  initialValue,
  onChange,
  onBack,
  headerStart,
  headerEnd,
  heading,
  pageColors = PAGE_COLORS.day,
}) {
  const editor = useStaffEditor(initialValue, onChange);
  const [sheetName, setSheetName] = useState(null);
  const [paperSize, setPaperSize] = useState(null);
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const isWide = width >= HEADER_SETTINGS_MIN_WIDTH;
  const Sheet = SHEETS[sheetName];
  const settings = (
    <StaffSettings
      manuscript={editor.manuscript}
      showsLabels={width >= SETTING_LABELS_MIN_WIDTH}
      onOpenSheet={setSheetName}
      style={isWide ? styles.headerSettings : styles.settingsRow}
    />
  );

  return (
    <ScreenLayout edges={[]}>
      <EditorHeader onBack={onBack}>
        <View style={styles.headerStart}>{headerStart}</View>
        {isWide && settings}
        <UndoRedoButtons history={editor} isCompact={!isWide} />
        {headerEnd}
      </EditorHeader>
      {!isWide && settings}
      <View
        testID="staff-paper"
        onLayout={({ nativeEvent }) => setPaperSize(nativeEvent.layout)}
        style={[
          styles.paper,
          isWide && styles.widePaper,
          { backgroundColor: pageColors.background },
        ]}
      >
        {paperSize?.width > 0 && (
          <SystemList
            editor={editor}
            heading={heading}
            pageColors={pageColors}
            width={paperSize.width}
            height={paperSize.height}
          />
        )}
      </View>
      <NotePalette editor={editor} onOpenSheet={setSheetName} />
      {Sheet && <Sheet editor={editor} onClose={() => setSheetName(null)} />}
    </ScreenLayout>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    headerStart: { flex: 1 },
    headerSettings: { marginHorizontal: SPACE.sm },
    settingsRow: {
      backgroundColor: colors.cardBackground,
      borderBottomColor: colors.dividerColor,
      borderBottomWidth: SIZE.hairline,
      paddingHorizontal: SPACE.sm,
      paddingVertical: 6,
    },
    paper: { flex: 1, overflow: 'hidden' },
    widePaper: {
      marginHorizontal: SPACE.md,
      marginTop: SPACE.sm,
      borderTopLeftRadius: RADIUS.control,
      borderTopRightRadius: RADIUS.control,
    },
  });
