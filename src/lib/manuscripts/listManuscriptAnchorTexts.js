/**
 * Returns one comparable string for each measure, so that a diff can follow a bar through edits.
 *
 * @example listManuscriptAnchorTexts(manuscript) // ['G:D4/quarter. -/eighth', '']
 */
export function listManuscriptAnchorTexts(manuscript) {
  return manuscript.measures.map(({ notes }) => notes.map(formatNote).join(' '));
}

function formatNote({ pitch, duration, dotted, chordSymbol }) {
  return `${chordSymbol ? `${chordSymbol}:` : ''}${pitch ?? '-'}/${duration}${dotted ? '.' : ''}`;
}
