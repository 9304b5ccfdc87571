import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_WIDTH } from '../../../constants/pageColors';
import {
  extendLiveStroke,
  formatLiveStroke,
  startLiveStroke,
} from '../../../lib/annotations/liveStroke';
import { HIGHLIGHTER_OPACITY } from '../../../lib/annotations/strokeShapes';
import { PointerSurface } from './PointerSurface';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Closer points, in screen points, are the jitter of a hand.
const MIN_POINT_DISTANCE = 1.5;
// An empty `d` is not a valid path.
const EMPTY_PATH = 'M0 0';

/** The pen and the highlighter. The stroke in progress is drawn without the JavaScript thread. */
export function InkLayer({ markup, composedPage, view, pageColors, ...surfaceProps }) {
  const { tool, toolStyle } = markup;
  const liveStroke = useSharedValue(null);
  // An ended stroke stays here until the composed page has it, so that it never blinks.
  const endedStrokes = useSharedValue([]);
  const endedCount = useSharedValue(0);
  const reportedCountRef = useRef(0);
  const minPointDistance = MIN_POINT_DISTANCE / view.pointsPerUnit;

  useEffect(() => {
    const reportedCount = reportedCountRef.current;
    endedStrokes.modify((strokes) => {
      'worklet';
      return strokes.filter((stroke) => stroke.number > reportedCount);
    });
  }, [composedPage, endedStrokes]);

  function reportStroke(points, number) {
    reportedCountRef.current = number;
    markup.addStroke(composedPage, { points, tool, ...toolStyle });
    markup.endTask();
  }

  function endStroke(stroke) {
    'worklet';
    const number = endedCount.get() + 1;
    endedCount.set(number);
    endedStrokes.set([...endedStrokes.get(), { number, d: formatLiveStroke(stroke) }]);
    scheduleOnRN(reportStroke, stroke.points, number);
  }

  function handleDragStart(pointer) {
    'worklet';
    liveStroke.set(startLiveStroke(pointer));
  }

  function handleDragMove(pointer) {
    'worklet';
    const stroke = liveStroke.get();
    if (stroke) liveStroke.set(extendLiveStroke(stroke, pointer, minPointDistance));
  }

  function handleDragEnd(isCompleted) {
    'worklet';
    const stroke = liveStroke.get();
    if (stroke && isCompleted) endStroke(stroke);
    liveStroke.set(null);
  }

  function handleTap(pointer) {
    'worklet';
    endStroke(startLiveStroke(pointer));
  }

  const pathProps = useAnimatedProps(() => {
    const stroke = liveStroke.get();
    const endedPaths = endedStrokes.get().map(({ d }) => d);
    return { d: EMPTY_PATH + endedPaths.join('') + (stroke ? formatLiveStroke(stroke) : '') };
  });

  return (
    <>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 ${view.top} ${PAGE_WIDTH} ${view.height}`}>
          <AnimatedPath
            testID="live-stroke"
            animatedProps={pathProps}
            fill="none"
            stroke={pageColors[toolStyle.color]}
            strokeWidth={toolStyle.width}
            strokeOpacity={tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <PointerSurface
        {...surfaceProps}
        view={view}
        minDistance={0}
        onDragStart={handleDragStart}
        onDragMove={handleDragMove}
        onDragEnd={handleDragEnd}
        onTap={handleTap}
      />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
