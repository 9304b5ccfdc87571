import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/layout/RowGroup';
import { ShapeCanvas } from '../../components/pages/ShapeCanvas';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ThemedText } from '../../components/theme/ThemedText';
import { PAGE_COLORS, PAGE_WIDTH } from '../../constants/pageColors';
import { RADIUS, SPACE } from '../../constants/theme';
import { layoutChartBlocks } from '../../lib/charts/layoutChartBlocks';
import { SOURCE_FONT } from './SourceField';

const EXAMPLE_PADDING = 18;

const TOPICS = [
  {
    title: 'Bars and chords',
    source: '| C | Am7 D7 | G/B | F#m7b5 |',
    text: 'Put | between bars. Four fill a row, and a new line starts a new row. Type b and # for flats and sharps, and m, min or - for minor.',
  },
  {
    title: 'Repeats and endings',
    source: '|: C | % | [1.] G :| [2.] C |.',
    text: '% repeats a bar and %% repeats two. :|x3 plays three times. || is a double barline and |. the final one.',
  },
  {
    title: 'Rhythm and rests',
    source: '| 4D7 S | 4.C 8/ 2 | G / / / | 1 |',
    text: '1, 2, 4, 8 and 16 are rests. Put one before a chord or a / for a hit of that length, with a dot if you need it. S is an empty beat.',
  },
  {
    title: 'Sections and signs',
    source: '[A] segno C | G tocoda | 3/4 F | C D.S.',
    text: 'Also coda, fine, fermata, D.C., and “al Coda” or “al Fine” after D.C. and D.S.',
  },
  {
    title: 'Remarks and other chords',
    source: '| "drums" N.C. | G7 (Db7) | /F | C |',
    text: 'Text in quotes goes above the bar. A chord in round brackets is an alternative to the one before it.',
  },
  {
    title: 'Lyrics',
    source: 'A[G]mazing grace, how [C]sweet the [G]sound',
    text: 'Put each chord in square brackets before its syllable, or on the line above. Start a line with > if its words look like chords. Tablature stays as typed.',
  },
];

function ExampleDrawing({ source }) {
  const { block } = layoutChartBlocks({ source }).pages[0].placements[1];
  const height = block.bottom - block.top + 2 * EXAMPLE_PADDING;
  return (
    <View aria-hidden style={[styles.drawing, { aspectRatio: PAGE_WIDTH / height }]}>
      <ShapeCanvas
        shapes={block.shapes}
        viewBox={{ x: EXAMPLE_PADDING, y: block.top - EXAMPLE_PADDING, width: PAGE_WIDTH, height }}
        width="100%"
        height="100%"
        colors={PAGE_COLORS.day}
      />
    </View>
  );
}

/** Explains the chart syntax by example, each drawn by the same layout as the page. */
export function SyntaxHelpSheet({ onClose }) {
  return (
    <BottomSheet title="How to type a chart" onClose={onClose}>
      {TOPICS.map(({ title, source, text }) => (
        <RowGroup key={title} title={title} isRaised>
          <View style={styles.topic}>
            <ThemedText variant="detail" style={SOURCE_FONT}>
              {source}
            </ThemedText>
            <ExampleDrawing source={source} />
            <ThemedText variant="detail" color="secondaryTextColor">
              {text}
            </ThemedText>
          </View>
        </RowGroup>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACE.sm, padding: SPACE.sm + SPACE.xs },
  drawing: { backgroundColor: PAGE_COLORS.day.background, borderRadius: RADIUS.badge },
});
