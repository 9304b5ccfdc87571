import { formatKey } from '../chords/keys';

/**
 * Tells the sender which of their view settings a PDF will have, since another player may not
 * expect them.
 *
 * @example describePdfView({ instrument: 'Bb' }) // 'With your markings, for B♭ instruments'
 */
export function describePdfView({ instrument = 'C', showsNashvilleNumbers }) {
  return [
    'With your markings',
    instrument !== 'C' && `for ${formatKey(instrument)} instruments`,
    showsNashvilleNumbers && 'in Nashville numbers',
  ]
    .filter(Boolean)
    .join(', ');
}
