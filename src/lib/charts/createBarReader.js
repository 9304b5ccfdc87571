import { distributeBeats } from './beats';

// Tokens that take a share of the bar's beats.
const SLOT_KINDS = new Set(['chord', 'noChord', 'space', 'slash', 'rest', 'barRepeat', 'unknown']);

// Marks that belong to the music before them when they follow a line's last barline.
const TRAILING_MARK_KINDS = new Set(['jump', 'text', 'fermata', 'alternate']);

function createBar() {
  return {
    slots: [],
    marks: [],
    opensRepeat: false,
    startStyle: 'single',
    endStyle: 'single',
    playCount: null,
    timeSigChange: null,
    endingLabel: null,
  };
}

// A barline goes before each slot but the first. Marks that lead into a slot stay with it.
function insertBarlines(tokens) {
  const tokensWithBarlines = [];
  let hasSlot = false;
  for (const token of tokens) {
    const isSlot = SLOT_KINDS.has(token.kind);
    const staysInBar = token.kind === 'slash' || (!isSlot && TRAILING_MARK_KINDS.has(token.kind));
    if (hasSlot && !staysInBar) {
      tokensWithBarlines.push({ kind: 'barline', style: 'single', text: '', column: token.column });
      hasSlot = false;
    }
    hasSlot ||= isSlot;
    tokensWithBarlines.push(token);
  }
  return tokensWithBarlines;
}

/**
 * Creates a reader that turns lines of tokens into bars. It carries the time signature, and marks
 * that wait for their bar, from one line to the next. A line is `{ text, number, start }`.
 *
 * @example createBarReader('4/4').readBarLine(line, tokenizeLine('| C | G |')).length // 2
 */
export function createBarReader(initialTimeSig) {
  let timeSig = initialTimeSig;
  let bar = createBar();

  function addToken(token) {
    if (SLOT_KINDS.has(token.kind)) bar.slots.push(token);
    else if (token.kind === 'timeSig') bar.timeSigChange = token.text;
    else if (token.kind === 'ending') bar.endingLabel = token.label;
    else bar.marks.push({ token, slotIndex: bar.slots.length });
  }

  function closeBar(line, startColumn, endColumn) {
    const closedBar = bar;
    timeSig = closedBar.timeSigChange ?? timeSig;
    const { starts, isOverfull } = distributeBeats(closedBar.slots, timeSig);
    closedBar.slotStarts = starts;
    closedBar.isOverfull = isOverfull;
    closedBar.timeSig = timeSig;
    closedBar.sourceStart = line.start + startColumn;
    closedBar.sourceEnd = line.start + endColumn;
    bar = createBar();
    return closedBar;
  }

  function moveTrailingMarks(lastBar) {
    const isTrailing = ({ token }) => TRAILING_MARK_KINDS.has(token.kind);
    for (const { token } of bar.marks.filter(isTrailing)) {
      lastBar.marks.push({ token, slotIndex: lastBar.slots.length });
    }
    bar.marks = bar.marks.filter((mark) => !isTrailing(mark));
  }

  function readBarLine(line, tokens) {
    const bars = [];
    let startColumn = 0;
    let hasSeenBarline = false;
    for (const token of tokens) {
      if (token.kind !== 'barline') {
        addToken(token);
        continue;
      }
      // The gap in ":| |:" joins two barlines. Any other gap between barlines is an empty bar.
      const onlyOpensRepeat = token.opensRepeat && token.style !== 'repeat';
      if (bar.slots.length > 0 || (hasSeenBarline && !onlyOpensRepeat)) {
        bar.endStyle = token.style;
        bar.playCount = token.playCount ?? null;
        bars.push(closeBar(line, startColumn, token.column));
      }
      bar.opensRepeat ||= Boolean(token.opensRepeat);
      bar.startStyle = token.style === 'double' ? 'double' : 'single';
      startColumn = token.column + token.text.length;
      hasSeenBarline = true;
    }
    if (bar.slots.length > 0) bars.push(closeBar(line, startColumn, line.text.length));
    else if (bars.length > 0) moveTrailingMarks(bars.at(-1));
    return bars;
  }

  return {
    readBarLine,

    /** Reads a line with no barlines, giving each chord its own bar. */
    readChordLine: (line, tokens) => readBarLine(line, insertBarlines(tokens)),

    /** Removes and returns the labels of the sections and the ending that still wait for a bar. */
    takePendingLabels() {
      const isSection = ({ token }) => token.kind === 'section';
      const labels = bar.marks.filter(isSection).map(({ token }) => token.label);
      if (bar.endingLabel) labels.push(bar.endingLabel);
      bar.marks = bar.marks.filter((mark) => !isSection(mark));
      bar.endingLabel = null;
      return labels;
    },
  };
}
