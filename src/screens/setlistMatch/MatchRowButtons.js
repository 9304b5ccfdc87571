import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { SPACE } from '../../constants/theme';
import { confirmRow } from '../../lib/setlists/matchReview';

function listButtons({ row, onChange, onOpenOptions, onPickScore }) {
  const { confidence, tiedScoreIds, suggestedScores, isDropped } = row;
  const createChoiceButton = (label) => ({
    icon: 'albums-outline',
    label,
    onPress: () => onOpenOptions(row),
  });

  if (isDropped || row.kind === 'heading') return [];
  if (confidence === 'medium' && tiedScoreIds.length > 0) {
    return [createChoiceButton(`${tiedScoreIds.length} scores fit. Which one?`)];
  }
  if (confidence === 'medium') {
    return [
      { icon: 'checkmark', label: 'Confirm', onPress: () => onChange(confirmRow(row)) },
      { icon: 'swap-horizontal', label: 'Change', onPress: () => onPickScore(row) },
    ];
  }
  if (confidence !== 'none') return [];
  if (suggestedScores.length > 1) {
    return [createChoiceButton(`${suggestedScores.length} titles contain this. Which one?`)];
  }
  return suggestedScores.map((score) => ({
    icon: 'link-outline',
    label: `Use ${score.title}`,
    onPress: () => onChange(confirmRow(row, score)),
  }));
}

/** The buttons that settle a doubtful line. A settled line has none. */
export function MatchRowButtons(props) {
  const buttons = listButtons(props);
  if (buttons.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {buttons.map((button) => (
        <ActionButton key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm + SPACE.xs,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
