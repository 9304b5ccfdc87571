import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';

import { usePedalSubscription } from '../contexts/PedalContext';
import { getKeyDirection } from '../lib/viewer/turnInput';

/**
 * Calls `onTurn(direction, key)` once for each press of a page-turning key, with 1 for forward and
 * -1 for back, while the screen is focused. Disable it while a dialog or a text field is open:
 * enabling it again gives the native listener the keyboard focus back.
 */
export function usePedal(onTurn, isEnabled = true) {
  const subscribe = usePedalSubscription();
  const isFocused = useIsFocused();
  const id = useId();

  const handleKey = useEffectEvent((event) => {
    const direction = getKeyDirection(event);
    if (direction !== 0) onTurn(direction, event.key);
  });

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    return subscribe({ id, onKey: (event) => handleKey(event) });
  }, [id, isEnabled, isFocused, subscribe]);
}
