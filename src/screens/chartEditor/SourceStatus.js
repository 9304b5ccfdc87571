import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { SaveStatus } from '../../components/feedback/SaveStatus';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatCount } from '../../lib/text/formatValues';

function describeProblem({ kind, text, lineNumber, barNumber, timeSig }) {
  return kind === 'unknown'
    ? `Line ${lineNumber}: “${text}” isn’t a chord we know. It’s saved as typed.`
    : `Line ${lineNumber}: bar ${barNumber} has too many beats for ${timeSig}.`;
}

function describeLength({ measureCount, lines }) {
  const lyricCount = lines.filter(({ kind }) => kind === 'lyric').length;
  const counts = [
    measureCount > 0 && formatCount(measureCount, 'bar'),
    lyricCount > 0 && formatCount(lyricCount, 'lyric line'),
  ];
  return counts.filter(Boolean).join(' · ') || 'Type chords, with | between bars.';
}

/**
 * The bar under the source: its first problem, which a tap jumps to, or else its length. It also
 * shows `autosave` when that is given.
 */
export function SourceStatus({ chart, autosave, onJump, onShowHelp }) {
  const styles = useStyles(createStyles);
  const [problem] = chart.problems;
  const otherCount = chart.problems.length - 1;
  const color = problem?.kind === 'unknown' ? 'errorColor' : 'warningColor';

  return (
    <View style={styles.bar}>
      {problem ? (
        <PressableArea onPress={() => onJump(problem.sourceStart)} style={styles.message}>
          <Icon name="alert-circle" size={16} color={color} />
          <ThemedText variant="detail" color={color} numberOfLines={2} style={styles.text}>
            {describeProblem(problem) + (otherCount > 0 ? ` (${otherCount} more)` : '')}
          </ThemedText>
        </PressableArea>
      ) : (
        <ThemedText
          variant="detail"
          color="tertiaryTextColor"
          numberOfLines={2}
          style={styles.length}
        >
          {describeLength(chart)}
        </ThemedText>
      )}
      {autosave && (!problem || autosave.status === 'failed') && <SaveStatus autosave={autosave} />}
      <IconButton icon="help-circle-outline" label="How to type a chart" onPress={onShowHelp} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      paddingLeft: SPACE.sm + SPACE.xs,
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
    },
    message: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      minHeight: SIZE.touchTarget,
    },
    text: { flex: 1 },
    length: { flex: 1 },
  });
