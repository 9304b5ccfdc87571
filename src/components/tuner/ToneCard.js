import { HIGHEST_NOTE, LOWEST_NOTE } from '../../lib/audio/notes';
import { LargeStepper } from '../controls/LargeStepper';
import { ToolCard } from '../layout/ToolCard';
import { ToneKeyboard } from './ToneKeyboard';
import { useReferenceTone } from './useReferenceTone';

const OCTAVE_SEMITONES = 12;

/** Replaces the meter while the reference tone plays, and chooses its note. */
export function ToneCard({ scale }) {
  const tone = useReferenceTone();
  const playNote = (note) => tone.play({ note });

  return (
    <ToolCard>
      <LargeStepper
        label="octave"
        value={tone.note}
        valueText={tone.noteName}
        caption={`Reference tone · ${tone.frequencyText}`}
        min={LOWEST_NOTE}
        max={HIGHEST_NOTE}
        step={OCTAVE_SEMITONES}
        scale={scale}
        onChange={playNote}
      />
      <ToneKeyboard note={tone.note} scale={scale} onChange={playNote} />
    </ToolCard>
  );
}
