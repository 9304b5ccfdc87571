import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ActionButton } from '../../components/controls/ActionButton';
import { getSliceFrame } from './PageSlice';
import { StageMessage } from './StageMessage';

function PageFailureMessage({ pageIndex, onRetry }) {
  return (
    <StageMessage
      icon="alert-circle-outline"
      title={`Page ${pageIndex + 1} could not be drawn`}
      message="Turn the page to go on."
    >
      <ActionButton label="Try again" focusable={false} onPress={onRetry} />
    </StageMessage>
  );
}

/**
 * A message in place of each failed slice, in a layer that moves with the pages. With `isOnlyPage`
 * it fills the page area instead, since the middle of a page at fit width can be out of view.
 */
export function PageFailures({ slices, isOnlyPage, layerStyle, onRetry }) {
  if (isOnlyPage) return <PageFailureMessage pageIndex={slices[0].pageIndex} onRetry={onRetry} />;
  return (
    <Animated.View pointerEvents="box-none" style={layerStyle}>
      {slices.map((slice) => (
        <View key={slice.key} style={[styles.slice, getSliceFrame(slice)]}>
          <PageFailureMessage pageIndex={slice.pageIndex} onRetry={onRetry} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slice: { position: 'absolute', pointerEvents: 'box-none' },
});
