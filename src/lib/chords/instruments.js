import { PAGE_HEIGHT } from '../../constants/pageColors';

/** The instrument views. `offset` is how many semitones above concert pitch each one reads. */
export const INSTRUMENTS = [
  { value: 'C', label: 'C', description: 'Piano, guitar, bass, voice', offset: 0 },
  { value: 'Bb', label: 'B♭', description: 'Trumpet, tenor sax, clarinet', offset: 2 },
  { value: 'Eb', label: 'E♭', description: 'Alto sax, baritone sax', offset: 9 },
  { value: 'F', label: 'F', description: 'French horn', offset: 7 },
];

/**
 * Returns how many semitones above concert pitch an instrument reads.
 *
 * @example getInstrumentOffset('Eb') // 9
 */
export function getInstrumentOffset(instrument) {
  const entry = INSTRUMENTS.find(({ value }) => value === instrument);
  if (!entry) throw new RangeError(`instrument must be C, Bb, Eb or F, received ${instrument}`);
  return entry.offset;
}

/**
 * Fills each omitted view option from the score or the default, and adds `displaySemitones`, the
 * distance from the source to what the page shows.
 *
 * @example resolveViewOptions({ capoFret: 3 }, { instrument: 'Bb' }).displaySemitones // -1
 */
export function resolveViewOptions(score, viewOptions = {}) {
  const transposeSemitones = viewOptions.transposeSemitones ?? score.transposeSemitones ?? 0;
  const capoFret = viewOptions.capoFret ?? score.capoFret ?? 0;
  const instrument = viewOptions.instrument ?? 'C';
  // A visiblePartIds of null means every part, so only an omitted one takes the score's value.
  const { visiblePartIds = score.visiblePartIds ?? null } = viewOptions;
  return {
    transposeSemitones,
    capoFret,
    instrument,
    visiblePartIds,
    accidentalPref: viewOptions.accidentalPref ?? score.accidentalPref ?? 'auto',
    showsNashvilleNumbers: viewOptions.showsNashvilleNumbers ?? false,
    textScale: viewOptions.textScale ?? 1,
    pageHeight: viewOptions.pageHeight ?? PAGE_HEIGHT,
    displaySemitones: transposeSemitones - capoFret + getInstrumentOffset(instrument),
  };
}
