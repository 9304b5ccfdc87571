import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { AddToSetlistSheet } from '../../components/setlists/AddToSetlistSheet';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatCount } from '../../lib/text/formatValues';
import { AssignCategoriesSheet } from './AssignCategoriesSheet';
import { useDeleteScores } from './useDeleteScores';
import { useLibraryPanes } from './useLibraryPanes';

/** The actions on the selected scores. `scores` are the listed ones, for "Select all". */
export function SelectionBar({ selection, scores }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { hasSidebar, isSpacious } = useLibraryPanes();
  const confirmAndDeleteScores = useDeleteScores();
  const [openSheet, setOpenSheet] = useState(null);
  const scoreIds = [...selection.selectedIds];
  const isEmpty = scoreIds.length === 0;
  const closeSheet = () => setOpenSheet(null);
  const leftInset = hasSidebar ? 0 : insets.left;
  // The background extends into the side insets, as the tab bar's does.
  const insetStyle = {
    marginLeft: -leftInset,
    marginRight: -insets.right,
    paddingLeft: leftInset + SPACE.md,
    paddingRight: insets.right + SPACE.md,
  };

  async function deleteSelection() {
    const description = formatCount(scoreIds.length, 'score');
    if (await confirmAndDeleteScores(scoreIds, description)) selection.endSelection();
  }

  return (
    <View style={[styles.bar, insetStyle, isSpacious && styles.singleLineBar]}>
      <View style={[styles.row, isSpacious && styles.fill]}>
        <ThemedText variant="rowTitle" isTabular numberOfLines={1} style={styles.fill}>
          {scoreIds.length} selected
        </ThemedText>
        <ActionButton
          variant="text"
          label="Select all"
          onPress={() => selection.selectScores(scores)}
        />
        <ActionButton variant="text" label="Done" onPress={selection.endSelection} />
      </View>
      <View style={[styles.actions, !isSpacious && styles.wrappingActions]}>
        <ActionButton
          label="Add to setlist"
          disabled={isEmpty}
          onPress={() => setOpenSheet('setlist')}
          style={styles.action}
        />
        <View style={[styles.actions, styles.action]}>
          <ActionButton
            label="Categories"
            disabled={isEmpty}
            onPress={() => setOpenSheet('categories')}
            style={styles.action}
          />
          <IconButton
            variant="raised"
            icon="trash-outline"
            color="errorColor"
            label="Delete selected"
            disabled={isEmpty}
            onPress={deleteSelection}
          />
        </View>
      </View>
      {openSheet === 'setlist' && (
        <AddToSetlistSheet
          scoreIds={scoreIds}
          onAdded={selection.endSelection}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'categories' && (
        <AssignCategoriesSheet scoreIds={scoreIds} onClose={closeSheet} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.cardBackground,
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
      paddingBottom: SPACE.sm,
    },
    singleLineBar: { flexDirection: 'row', gap: SPACE.md, paddingTop: SPACE.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    fill: { flex: 1 },
    actions: { flexDirection: 'row', gap: SPACE.xs },
    wrappingActions: { flexWrap: 'wrap' },
    action: { flexGrow: 1 },
  });
