import { getOwnValue } from './elements';

// Musicians' words for elements whose own name would not do.
const OMISSION_LABELS = {
  'accordion-registration': 'accordion registrations',
  bracket: 'bracket lines',
  dashes: 'dashed lines',
  falloff: 'falls',
  'figured-bass': 'figured bass',
  frame: 'guitar chord diagrams',
  fret: 'fret numbers',
  'harp-pedals': 'harp pedal diagrams',
  image: 'pictures',
  numeral: 'Roman numeral chords',
  string: 'string numbers',
};

const SUBSTITUTIONS = {
  accidental: 'Unusual accidentals are shown as the nearest common one.',
  key: 'Unusual key signatures are replaced. Accidentals keep every note at its pitch.',
  keyInMeasure: 'A key change inside a bar is shown at the next bar.',
  longNote: 'Notes longer than a breve are shown as breves.',
  notehead: 'Unusual noteheads are shown as normal ones.',
  staffLines: 'Every staff is shown with five lines.',
  tablature: 'Tablature is shown as notes on a staff.',
  tremolo: 'A tremolo between two notes is shown as strokes on both.',
};

/** Collects what a file holds that the engraver leaves out or draws differently. */
export class WarningList {
  omissions = new Set();
  substitutions = new Set();

  /** Records an element that is not drawn. */
  addOmission(elementName) {
    const label = elementName.startsWith('other-')
      ? 'custom signs'
      : elementName.replaceAll('-', ' ');
    this.omissions.add(getOwnValue(OMISSION_LABELS, elementName) ?? label);
  }

  /** Records a kind of SUBSTITUTIONS. */
  addSubstitution(kind) {
    this.substitutions.add(SUBSTITUTIONS[kind]);
  }

  /** Returns the sentences for the user. */
  listMessages() {
    const omissions =
      this.omissions.size > 0 ? [`Not shown: ${[...this.omissions].join(', ')}.`] : [];
    return [...omissions, ...this.substitutions];
  }
}
