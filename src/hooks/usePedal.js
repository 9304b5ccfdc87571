import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';

import { usePedalSubscription } from '../contexts/PedalContext';
import { getKeyDirection } from '../lib/viewer/turnInput';

/**
 * Returns a queue that passes its first item to `handleItem` at once, and each further item one
 * frame after the previous one.
 */
function createFrameQueue(handleItem) {
  const items = [];
  let frameId = null;

  function handleNextItem() {
    frameId = items.length > 0 ? requestAnimationFrame(handleNextItem) : null;
    if (items.length > 0) handleItem(items.shift());
  }

  return {
    add(item) {
      items.push(item);
      if (frameId === null) handleNextItem();
    },
    cancel: () => cancelAnimationFrame(frameId),
  };
}

/**
 * Calls `onTurn(direction, key)` once for each press of a page-turning key, with 1 for forward and
 * -1 for back, while the screen is focused. Disable it while a dialog or a text field is open:
 * enabling it again gives the native listener the keyboard focus back.
 */
export function usePedal(onTurn, isEnabled = true) {
  const subscribe = usePedalSubscription();
  const isFocused = useIsFocused();
  const id = useId();

  const handlePress = useEffectEvent((event) => onTurn(getKeyDirection(event), event.key));

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    // Presses arrive together after a long task, and each must see the render of the previous one.
    const queue = createFrameQueue((event) => handlePress(event));
    const unsubscribe = subscribe({
      id,
      onKey(event) {
        if (getKeyDirection(event) !== 0) queue.add(event);
      },
    });
    return () => {
      unsubscribe();
      queue.cancel();
    };
  }, [id, isEnabled, isFocused, subscribe]);
}
