import { StyleSheet } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { Icon } from '../../components/theme/Icon';
import { SIZE } from '../../constants/theme';

// Long enough for a flick over the handles to scroll, and too short to feel like a wait.
const DRAG_DELAY_MS = 80;

export function DragHandle({ title, onDragStart }) {
  return (
    <PressableArea
      aria-label={`Drag ${title}`}
      accessibilityHint="Move up and Move down are under Edit"
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={onDragStart}
      style={styles.handle}
    >
      <Icon name="reorder-three-outline" size={26} color="tertiaryTextColor" />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
