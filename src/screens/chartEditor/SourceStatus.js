import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { PressableArea } from '../../components/controls/PressableArea';
import { SaveStatus } from '../../components/feedback/SaveStatus';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatCount } from '../../lib/text/formatValues';

// Larger text would take the height that the source needs above the keyboard.
const TEXT_PROPS = { variant: 'detail', numberOfLines: 2, maxFontSizeMultiplier: 1.2 };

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

function ProblemButton({ problems, onJump }) {
  const styles = useStyles(createStyles);
  const [problem] = problems;
  const otherCount = problems.length - 1;
  const color = problem.kind === 'unknown' ? 'errorColor' : 'warningColor';
  return (
    <PressableArea onPress={() => onJump(problem.sourceStart)} style={styles.message}>
      <Icon name="alert-circle" size={16} color={color} />
      <ThemedText color={color} {...TEXT_PROPS} style={styles.text}>
        {describeProblem(problem) + (otherCount > 0 ? ` (${otherCount} more)` : '')}
      </ThemedText>
    </PressableArea>
  );
}

function StatusMessage({ chart, autosave, onJump }) {
  const styles = useStyles(createStyles);
  if (autosave?.status === 'failed') {
    return (
      <View style={styles.message}>
        <SaveStatus autosave={autosave} />
      </View>
    );
  }
  if (chart.problems.length > 0) return <ProblemButton problems={chart.problems} onJump={onJump} />;
  return (
    <View style={styles.message}>
      <ThemedText color="tertiaryTextColor" {...TEXT_PROPS} style={styles.text}>
        {describeLength(chart)}
      </ThemedText>
      {autosave && <SaveStatus autosave={autosave} />}
    </View>
  );
}

/**
 * The bar under the source. It shows a failed `autosave`, or else the chart's first problem, which
 * a tap jumps to, or else its length. `autosave` is null where the header shows it.
 */
export function SourceStatus({ onShowHelp, ...messageProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      <StatusMessage {...messageProps} />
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
  });
