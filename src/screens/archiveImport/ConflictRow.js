import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ScoreTypeIcon } from '../../components/scores/ScoreTypeIcon';
import { ThemedText } from '../../components/theme/ThemedText';
import { useTextScale } from '../../components/theme/useTextScale';
import { SPACE } from '../../constants/theme';

const RESOLUTION_OPTIONS = [
  { value: 'both', label: 'Keep both' },
  { value: 'mine', label: 'Keep mine' },
];
// With less width beside the control, the score takes the whole row and the control moves below it.
const MIN_SCORE_WIDTH = 300;

/** A score that differs from the library's copy. `resolution` is 'both' or 'mine'. */
export function ConflictRow({ score: { type, title, composer }, resolution, onChange }) {
  const textScale = useTextScale();
  return (
    <View style={styles.row}>
      <View style={[styles.score, { flexBasis: MIN_SCORE_WIDTH * textScale }]}>
        <ScoreTypeIcon type={type} />
        <View style={styles.texts}>
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {title}
          </ThemedText>
          {Boolean(composer) && (
            <ThemedText variant="detail" color="secondaryTextColor" numberOfLines={1}>
              {composer}
            </ThemedText>
          )}
        </View>
      </View>
      <SegmentedControl
        label={title}
        options={RESOLUTION_OPTIONS}
        value={resolution}
        onChange={onChange}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xs,
  },
  score: {
    flexGrow: 4,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + SPACE.xs,
  },
  texts: { flex: 1 },
  control: { flexGrow: 1 },
});
