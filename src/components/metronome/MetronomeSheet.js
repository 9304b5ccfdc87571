import { BottomSheet } from '../BottomSheet';
import { MetronomeButtons } from './MetronomeButtons';
import { MetronomeOptions } from './MetronomeOptions';
import { TempoCard } from './TempoCard';

/** The whole metronome over the open song. It does not change the song's own tempo. */
export function MetronomeSheet({ onClose }) {
  return (
    <BottomSheet title="Metronome" footer={<MetronomeButtons />} onClose={onClose}>
      <TempoCard />
      <MetronomeOptions />
    </BottomSheet>
  );
}
