const DURATION_NAMES = { 1: 'whole', 2: 'half', 4: 'quarter', 8: 'eighth', 16: 'sixteenth' };
const BARLINE_TEXTS = { single: '|', double: '||', final: '|.', repeat: ':|' };

function describeToken(token, layoutChord) {
  const { kind, duration } = token;
  const prefix = duration
    ? `${duration.isDotted ? 'dotted ' : ''}${DURATION_NAMES[duration.value]} `
    : '';
  if (kind === 'chord' || kind === 'noChord' || kind === 'alternate') {
    return prefix + layoutChord(token).label;
  }
  if (kind === 'rest' || kind === 'slash' || kind === 'space') return prefix + kind;
  return kind === 'section' ? `[${token.label}]` : (token.label ?? token.text);
}

function describeBar(bar, layoutChord) {
  const words = bar.slots.map((slot) => describeToken(slot, layoutChord));
  bar.marks.forEach(({ token, slotIndex }, markIndex) => {
    words.splice(slotIndex + markIndex, 0, describeToken(token, layoutChord));
  });
  if (bar.endingLabel) words.unshift(`[${bar.endingLabel}]`);
  if (bar.timeSigChange) words.unshift(bar.timeSigChange);
  words.push(BARLINE_TEXTS[bar.endStyle] + (bar.playCount ? `x${bar.playCount}` : ''));
  return words.join(' ');
}

/** Returns a row of bars as plain text for screen readers, with the chords as the page shows them. */
export function describeBars(bars, layoutChord) {
  return bars.reduce(
    (text, bar) => `${text}${bar.opensRepeat ? ':' : ''} ${describeBar(bar, layoutChord)}`,
    '|',
  );
}
