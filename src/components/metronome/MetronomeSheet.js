import { useWindowDimensions } from 'react-native';

import { BottomSheet } from '../sheets/BottomSheet';
import { MetronomeButtons } from './MetronomeButtons';
import { MetronomeOptions } from './MetronomeOptions';
import { TempoCard } from './TempoCard';

// A window with a shorter side has no room for the tempo at full size.
const FULL_SIZE_MIN_SIDE = 400;

/** The whole metronome over the open song. It does not change the song's own tempo. */
export function MetronomeSheet({ onClose }) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width, height) < FULL_SIZE_MIN_SIDE ? 0.75 : 1;
  return (
    <BottomSheet title="Metronome" footer={<MetronomeButtons />} onClose={onClose}>
      <TempoCard scale={scale} />
      <MetronomeOptions />
    </BottomSheet>
  );
}
