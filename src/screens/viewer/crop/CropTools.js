import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/controls/ActionButton';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { ThemedText } from '../../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../../constants/theme';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { WHOLE_PAGE_BOX } from '../../../lib/viewer/cropBoxes';
import { ControlTile } from '../controls/ControlTiles';

function SearchProgress({ draft }) {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <ThemedText variant="label">{`Finding the margins of page ${draft.pageNumber}`}</ThemedText>
        <ProgressBar label="Finding margins" fraction={draft.searchFraction} />
      </View>
      <ActionButton label="Stop" onPress={draft.cancelSearch} />
    </View>
  );
}

/** The automatic and bulk actions of the crop editor, or the progress of one. */
export function CropTools({ draft, hasSeveralPages }) {
  const { showMessage } = useFeedback();
  if (draft.searchFraction !== null) return <SearchProgress draft={draft} />;

  function copyToAllPages() {
    draft.copyBoxToAllPages();
    showMessage({ text: 'Every page now has this crop.' });
  }

  return (
    <View style={styles.row}>
      <ControlTile icon="scan-outline" label="Auto" onPress={draft.findPageMargins} />
      {hasSeveralPages && (
        <>
          <ControlTile icon="documents-outline" label="Auto all" onPress={draft.findAllMargins} />
          <ControlTile icon="copy-outline" label="Copy to all" onPress={copyToAllPages} />
        </>
      )}
      <ControlTile
        icon="expand-outline"
        label="Reset"
        onPress={() => draft.setBox(WHOLE_PAGE_BOX)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: SIZE.stageControl, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  progress: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.xs },
});
