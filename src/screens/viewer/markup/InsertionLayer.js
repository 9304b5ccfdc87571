import { StyleSheet, View } from 'react-native';

import { mapComposedToView } from '../../../lib/pages/viewPositions';
import { InsertionButton } from './InsertionHandle';
import { ScreenScaleLayer } from './ScreenScaleLayer';
import { SelectedInsertion } from './SelectedInsertion';

function UnselectedInsertion({ markup, segment: { insertion, top, height }, view, color }) {
  const frame = {
    top: mapComposedToView(view, { x: 0, y: top }).y,
    height: height * view.pointsPerUnit,
    borderColor: color,
  };
  return (
    <>
      <View style={[styles.frame, frame]} />
      <InsertionButton
        view={view}
        y={top}
        isSmall
        icon="options-outline"
        color="accentColor"
        label={`Adjust ${insertion.kind}`}
        style={styles.button}
        onPress={() => markup.selectInsertion(insertion.id)}
      />
    </>
  );
}

/** Outlines the insertions in a page view, and gives the selected one its handles. */
export function InsertionLayer({ pageColors, ...props }) {
  const { markup, composedPage, view } = props;
  const visibleSegments = composedPage.segments.filter(
    ({ kind, top, height }) =>
      kind === 'insertion' && top < view.top + view.height - 1 && top + height > view.top + 1,
  );

  return (
    <ScreenScaleLayer view={view}>
      {visibleSegments.map((segment) => {
        const { id } = segment.insertion;
        const Insertion =
          id === markup.selectedInsertion?.id ? SelectedInsertion : UnselectedInsertion;
        return <Insertion key={id} {...props} segment={segment} color={pageColors.accent} />;
      })}
    </ScreenScaleLayer>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderTopWidth: 1,
    opacity: 0.35,
    pointerEvents: 'none',
  },
  button: { right: 0 },
});
