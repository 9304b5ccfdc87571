import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { SaveStatus } from '../../components/feedback/SaveStatus';
import { StopMetronomeButton } from '../../components/metronome/StopMetronomeButton';
import { StaffEditor } from '../../components/staffEditor/StaffEditor';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { ManuscriptDetailsSheet } from './ManuscriptDetailsSheet';
import { ManuscriptHeading } from './ManuscriptHeading';
import { useManuscriptDraft } from './useManuscriptDraft';

/** The staff editor for a manuscript `score`, or a new one for null, with its title and autosave. */
export function ManuscriptEditor({ score, onClose }) {
  const { draft, updateDraft, autosave } = useManuscriptDraft(score);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const isShort = useIsShortLayout();
  const isWide = useIsWideLayout() && !isShort;
  const title = draft.title.trim() || 'Untitled';
  const openDetails = () => setIsDetailsOpen(true);
  // The retry button under the title would make the header taller, and move the staff during entry.
  const showsTitle = isWide || autosave.status !== 'failed';

  const titleArea = (
    <View style={isWide && styles.wideTitleArea}>
      {showsTitle && (
        <PressableArea
          aria-label={`Title and composer: ${title}`}
          hitSlop={{ top: SPACE.sm, bottom: SPACE.md }}
          onPress={openDetails}
          style={[styles.titleButton, isWide && styles.wideTitleButton]}
        >
          <ThemedText
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {title}
          </ThemedText>
          <Icon name="pencil" size={14} color="tertiaryTextColor" />
        </PressableArea>
      )}
      <SaveStatus autosave={autosave} />
    </View>
  );

  return (
    <>
      <StaffEditor
        initialValue={draft.manuscript}
        onChange={(manuscript) => updateDraft({ manuscript })}
        onBack={onClose}
        headerStart={titleArea}
        headerEnd={
          <>
            <StopMetronomeButton />
            <ActionButton variant="primary" label="Done" onPress={onClose} />
          </>
        }
        heading={<ManuscriptHeading draft={draft} onPress={openDetails} />}
      />
      {isDetailsOpen && (
        <ManuscriptDetailsSheet
          draft={draft}
          onChange={updateDraft}
          onClose={() => setIsDetailsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideTitleArea: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titleButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SPACE.lg,
  },
  wideTitleButton: { minHeight: SIZE.touchTarget },
  title: { flexShrink: 1 },
});
