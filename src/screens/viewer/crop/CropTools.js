import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/controls/ActionButton';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { ThemedText } from '../../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../../constants/theme';
import { WHOLE_PAGE_BOX } from '../../../lib/viewer/cropBoxes';
import { ControlTile } from '../controls/ControlTiles';

export const TOOL_COLUMN_WIDTH = 128;

function SearchProgress({ draft, style }) {
  return (
    <View style={style}>
      <View style={styles.progress}>
        <ThemedText variant="label">{`Finding the margins of page ${draft.pageNumber}`}</ThemedText>
        <ProgressBar label="Finding margins" fraction={draft.searchFraction} />
      </View>
      <ActionButton label="Stop" onPress={draft.cancelSearch} />
    </View>
  );
}

/** The automatic and bulk actions of the crop editor, or the progress of one. */
export function CropTools({ draft, hasSeveralPages, isColumn }) {
  const style = isColumn ? styles.column : styles.row;
  if (draft.searchFraction !== null) return <SearchProgress draft={draft} style={style} />;

  return (
    <View style={style}>
      <ControlTile icon="scan-outline" label="Auto" onPress={draft.findPageMargins} />
      {hasSeveralPages && (
        <>
          <ControlTile icon="documents-outline" label="Auto all" onPress={draft.findAllMargins} />
          <ControlTile
            icon={draft.isBoxCopied ? 'checkmark' : 'copy-outline'}
            label={draft.isBoxCopied ? 'Copied' : 'Copy to all'}
            isActive={draft.isBoxCopied}
            onPress={draft.copyBoxToAllPages}
          />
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
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.sheetWidth,
    height: SIZE.stageControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  column: { flex: 1, width: TOOL_COLUMN_WIDTH, gap: SPACE.sm },
  progress: { flex: 1, justifyContent: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
});
