import { SectionList, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { SetlistSummary } from '../../components/SetlistSummary';
import { ThemedText } from '../../components/ThemedText';
import { RADIUS, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

const GROUP_TITLES = { upcoming: 'Upcoming', undated: 'No date', past: 'Past' };

/** The setlists, grouped by date. With a `selectedId` it is a sidebar, and has no chevrons. */
export function SetlistIndex({ groups, selectedId, onSelect }) {
  const styles = useStyles(createStyles);
  const sections = Object.entries(GROUP_TITLES)
    .map(([key, title]) => ({ key, title, data: groups[key] }))
    .filter(({ data }) => data.length > 0);

  function renderSetlist({ item: setlist }) {
    const isSelected = setlist.id === selectedId;
    return (
      <PressableArea
        testID="setlist-row"
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelect(setlist.id)}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <SetlistSummary setlist={setlist} isSelected={isSelected} />
        {!selectedId && <Icon name="chevron-forward" size={18} color="tertiaryTextColor" />}
      </PressableArea>
    );
  }

  function renderGroupTitle({ section }) {
    if (sections.length === 1 && section.key === 'undated') return null;
    return (
      <ThemedText
        role="heading"
        variant="sectionLabel"
        color="tertiaryTextColor"
        style={styles.title}
      >
        {section.title}
      </ThemedText>
    );
  }

  return (
    <SectionList
      sections={sections}
      renderItem={renderSetlist}
      renderSectionHeader={renderGroupTitle}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACE.sm, paddingBottom: 2 * SPACE.xxl },
    title: { marginTop: SPACE.md, marginBottom: SPACE.sm, marginLeft: SPACE.sm },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.card,
      paddingHorizontal: SPACE.sm,
      paddingVertical: 10,
    },
    selectedRow: { backgroundColor: colors.accentTint },
  });
