import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatKey } from '../../lib/chords/keys';

const PROBLEM_TEXTS = {
  outsideBook: 'Outside this book, so it is left out',
  inLibrary: 'Already in your library',
};

export function SongRow({ song, isSelected, onSelect, onEdit }) {
  const styles = useStyles(createStyles);
  const { title, composer, key, startPage, endPage, problem } = song;
  const pages = startPage === endPage ? `${startPage}` : `${startPage}–${endPage}`;
  const detail =
    PROBLEM_TEXTS[problem] ?? [composer, key && formatKey(key)].filter(Boolean).join(' · ');

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <PressableArea
        aria-label={`${title}, page ${pages}`}
        aria-current={isSelected}
        onPress={onSelect}
        style={styles.summary}
      >
        <ThemedText
          variant="detail"
          isTabular
          color={isSelected ? 'accentColor' : 'secondaryTextColor'}
          style={styles.pages}
        >
          {pages}
        </ThemedText>
        <View style={styles.texts}>
          <ThemedText
            variant="rowTitle"
            color={problem ? 'tertiaryTextColor' : 'primaryTextColor'}
            numberOfLines={1}
          >
            {title}
          </ThemedText>
          {detail !== '' && (
            <ThemedText
              variant="detail"
              color={problem ? 'warningColor' : 'secondaryTextColor'}
              numberOfLines={1}
            >
              {detail}
            </ThemedText>
          )}
        </View>
      </PressableArea>
      <IconButton
        icon="create-outline"
        iconSize={20}
        label={`Edit ${title}`}
        color="secondaryTextColor"
        onPress={onEdit}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
    selectedRow: { backgroundColor: colors.accentTint },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      minHeight: SIZE.touchTarget + SPACE.sm,
      paddingLeft: SPACE.sm + SPACE.xs,
    },
    pages: { minWidth: 56 },
    texts: { flex: 1 },
  });
