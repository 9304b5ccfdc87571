import { ScrollView, StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/theme/ThemedText';
import { SPACE } from '../../constants/theme';

const GAP = SPACE.sm + SPACE.xs;

/**
 * One tool: its card, its options and its buttons, which never scroll out of reach. With `isSplit`
 * the options and buttons are beside the card.
 */
export function ToolPane({ title, isSplit, card, options, buttons }) {
  return (
    <View style={styles.pane}>
      {title && (
        <ThemedText role="heading" variant="sectionLabel" color="tertiaryTextColor">
          {title}
        </ThemedText>
      )}
      <View style={styles.columns}>
        {isSplit && (
          <View style={styles.cardColumn}>
            <ScrollView contentContainerStyle={styles.scrollContent}>{card}</ScrollView>
          </View>
        )}
        <View style={styles.controlColumn}>
          <ScrollView contentContainerStyle={styles.scrollContent}>
            {!isSplit && card}
            {options}
          </ScrollView>
          {buttons}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACE.sm },
  columns: { flex: 1, flexDirection: 'row', gap: GAP },
  cardColumn: { flex: 5 },
  controlColumn: { flex: 4, gap: GAP },
  scrollContent: { flexGrow: 1, gap: GAP },
});
