import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { UndoRedoButtons } from '../../components/controls/UndoRedoButtons';
import { SaveStatus } from '../../components/feedback/SaveStatus';
import { EditorHeader } from '../../components/layout/EditorHeader';
import { StopMetronomeButton } from '../../components/metronome/StopMetronomeButton';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { formatKey } from '../../lib/chords/keys';

// A phone's header has room for only a few letters of larger text.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** The title and a summary of the details, as the button that shows and hides their fields. */
export function DetailsToggle({ draft, soundingKey, isExpanded, onPress }) {
  const summary = [
    soundingKey && formatKey(soundingKey),
    draft.tempoBpm && `${draft.tempoBpm} BPM`,
    draft.timeSig,
    draft.composer,
  ];
  return (
    <PressableArea
      aria-label="Chart details"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      <View style={styles.titleRow}>
        <ThemedText variant="rowTitle" {...TEXT_PROPS} style={styles.title}>
          {draft.title.trim() || 'Untitled'}
        </ThemedText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={15}
          color="secondaryTextColor"
        />
      </View>
      <ThemedText variant="detail" color="secondaryTextColor" {...TEXT_PROPS}>
        {summary.filter(Boolean).join(' · ')}
      </ThemedText>
    </PressableArea>
  );
}

/** The screen's name on a tablet. `autosave` is null where the bar under the source shows it. */
export function EditorTitle({ isNew, autosave }) {
  return (
    <View style={styles.editorTitle}>
      <ThemedText role="heading" variant="heading" numberOfLines={1}>
        {isNew ? 'New chart' : 'Edit chart'}
      </ThemedText>
      {autosave && <SaveStatus autosave={autosave} />}
    </View>
  );
}

/**
 * The editor's bar. `isCompact` is that of `UndoRedoButtons`. `canHideKeyboard` adds the key that an
 * upright iPhone's keyboard lacks, in place of the view options.
 */
export function ChartEditorHeader({
  title,
  tools,
  history,
  isCompact,
  canHideKeyboard,
  onShowViewOptions,
}) {
  const navigation = useNavigation();
  const leaveEditor = () => navigation.goBack();
  return (
    <EditorHeader onBack={leaveEditor}>
      {title}
      <View style={styles.buttons}>
        <UndoRedoButtons history={history} isCompact={isCompact} />
        {tools}
        {canHideKeyboard ? (
          <IconButton
            icon="keyboard-close"
            label="Hide keyboard"
            color="secondaryTextColor"
            onPress={Keyboard.dismiss}
          />
        ) : (
          <IconButton
            icon="options-outline"
            label="Capo and instrument"
            color="secondaryTextColor"
            onPress={onShowViewOptions}
          />
        )}
      </View>
      <StopMetronomeButton />
      <ActionButton variant="primary" label="Done" onPress={leaveEditor} />
    </EditorHeader>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flexShrink: 1 },
  editorTitle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
