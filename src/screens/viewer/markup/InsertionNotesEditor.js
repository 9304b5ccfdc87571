import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ActionButton } from '../../../components/controls/ActionButton';
import { LoadingPlaceholder } from '../../../components/feedback/LoadingPlaceholder';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { ThemedText } from '../../../components/theme/ThemedText';
import { PAGE_COLORS } from '../../../constants/pageColors';
import { useSettings } from '../../../contexts/SettingsContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useBackButton } from '../../../hooks/useBackButton';
import {
  getInsertionManuscript,
  getShownSemitones,
  setInsertionManuscript,
} from '../../../lib/annotations/insertions';

// The editor imports the engraver, which loads on first use.
const StaffEditor = lazy(async () => ({
  default: (await import('../../../components/staffEditor/StaffEditor')).StaffEditor,
}));

/**
 * The staff editor for the selected insertion. It covers the viewer and is not a screen, because a
 * pushed screen detaches the PDF views. Each edit is saved, and the whole visit is one undo step.
 */
export function InsertionNotesEditor({ markup }) {
  const styles = useStyles(createStyles);
  const { isNightMode } = useSettings().settings;
  const { selectedInsertion: insertion, score, viewOptions } = markup;
  const [initialManuscript] = useState(() => getInsertionManuscript(insertion, score, viewOptions));
  const [mergeKey] = useState(() => Symbol('notes'));

  useBackButton(markup.endTask);

  function saveManuscript(manuscript) {
    const writtenSemitones = getShownSemitones(insertion, score, viewOptions);
    const update = (current, marks) =>
      setInsertionManuscript({ ...current, writtenSemitones }, manuscript, marks);
    markup.updateInsertion(insertion.id, update, mergeKey);
  }

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label="Notes on the stave" style={styles.cover}>
        <Suspense
          fallback={
            <ScreenLayout>
              <LoadingPlaceholder />
            </ScreenLayout>
          }
        >
          <StaffEditor
            initialValue={initialManuscript}
            pageColors={isNightMode ? PAGE_COLORS.night : PAGE_COLORS.day}
            onChange={saveManuscript}
            onBack={markup.endTask}
            headerStart={
              <ThemedText variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.2}>
                Inserted stave
              </ThemedText>
            }
            headerEnd={<ActionButton variant="primary" label="Done" onPress={markup.endTask} />}
          />
        </Suspense>
      </View>
    </Portal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cover: { position: 'absolute', inset: 0, backgroundColor: colors.screenBackground },
  });
