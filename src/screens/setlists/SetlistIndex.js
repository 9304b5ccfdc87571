import { SectionList, StyleSheet } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { SetlistSummary } from '../../components/setlists/SetlistSummary';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

const GROUP_TITLES = { upcoming: 'Upcoming', undated: 'No date', past: 'Past' };

/** The setlists, grouped by date. With a `selectedId` it is a sidebar, without cards or chevrons. */
export function SetlistIndex({ groups, selectedId, onSelect }) {
  const styles = useStyles(createStyles);
  const sections = Object.entries(GROUP_TITLES)
    .map(([key, title]) => ({ key, title, data: groups[key] }))
    .filter(({ data }) => data.length > 0);

  function renderSetlist({ item: setlist, index, section }) {
    const cardStyle = [
      styles.cardRow,
      index === 0 && styles.firstCardRow,
      index === section.data.length - 1 && styles.lastCardRow,
    ];
    const isSelected = setlist.id === selectedId;
    return (
      <PressableArea
        testID="setlist-row"
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelect(setlist.id)}
        style={[
          styles.row,
          selectedId ? styles.sidebarRow : cardStyle,
          isSelected && styles.selectedRow,
        ]}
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
      contentContainerStyle={[styles.content, selectedId && styles.sidebarContent]}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACE.md, paddingBottom: SIZE.floatingControlClearance },
    sidebarContent: { paddingHorizontal: SPACE.sm },
    title: { marginTop: SPACE.md, marginBottom: SPACE.sm, marginLeft: SPACE.sm },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: 10,
    },
    sidebarRow: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.sm },
    cardRow: {
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
      borderTopWidth: 0,
      paddingHorizontal: SPACE.sm + SPACE.xs,
    },
    firstCardRow: {
      borderTopWidth: SIZE.hairline,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastCardRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    selectedRow: { backgroundColor: colors.accentTint },
  });
