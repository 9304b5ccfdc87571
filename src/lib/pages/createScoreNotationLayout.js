import { resolveViewOptions } from '../chords/instruments';
import { convertManuscriptToNotation } from '../manuscripts/convertManuscriptToNotation';
import { createNotationLayout } from '../notation/createNotationLayout';
import { getSourceKey } from '../scores/scoreKeys';

/**
 * Returns the engraver's incremental layout of a manuscript, MusicXML or MIDI score.
 *
 * @example createScoreNotationLayout(score, { transposeSemitones: 2 }).getPage(0)
 */
export function createScoreNotationLayout(score, viewOptions) {
  const { title, composer, styleLabel } = score;
  const notation =
    score.type === 'manuscript'
      ? convertManuscriptToNotation(score.manuscript, score)
      : score.notation;
  return createNotationLayout(notation, {
    title,
    composer,
    styleLabel,
    key: getSourceKey(score),
    ...resolveViewOptions(score, viewOptions),
  });
}
