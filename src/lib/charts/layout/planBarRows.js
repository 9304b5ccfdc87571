function startsSection(bar) {
  return bar.opensRepeat || bar.marks.some(({ token }) => token.kind === 'section');
}

// An ending runs to its closing repeat. Without one it is open, and stops at the first other
// barline or at the end of its source line.
function findEndingEnd(entries, firstIndex) {
  let openEndIndex = null;
  for (let index = firstIndex; index < entries.length; index += 1) {
    const { bar, isLastInLine } = entries[index];
    if (index > firstIndex && (bar.endingLabel || startsSection(bar))) {
      return { lastIndex: openEndIndex ?? index - 1, isClosed: false };
    }
    if (bar.endStyle === 'repeat') return { lastIndex: index, isClosed: true };
    if (bar.endStyle !== 'single') return { lastIndex: openEndIndex ?? index, isClosed: false };
    if (isLastInLine) openEndIndex ??= index;
  }
  return { lastIndex: openEndIndex, isClosed: false };
}

function markEndings(entries) {
  entries.forEach(({ bar }, firstIndex) => {
    if (!bar.endingLabel) return;
    const { lastIndex, isClosed } = findEndingEnd(entries, firstIndex);
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      entries[index].ending = { isLast: index === lastIndex, isClosed };
    }
  });
}

function getStartStyle(bar, previousBar) {
  if (bar.opensRepeat) return 'repeat';
  return previousBar?.endStyle === 'double' ? 'double' : bar.startStyle;
}

/**
 * Breaks the chart's lines of bars into rows, and returns a map from each line to its rows. A row
 * is a list of `{ bar, column, startStyle, timeSig, ending }`; `timeSig` is the one to draw.
 */
export function planBarRows(lines, { barsPerRow, initialTimeSig }) {
  const entries = lines
    .filter(({ kind }) => kind === 'bars')
    .flatMap((line) =>
      line.bars.map((bar, index) => ({
        line,
        bar,
        remainingCount: line.bars.length - index,
        isLastInLine: index === line.bars.length - 1,
        ending: null,
      })),
    );
  markEndings(entries);

  const rowsByLine = new Map();
  let column = 0;
  let firstEndingColumn = 0;
  entries.forEach(({ line, bar, ending, remainingCount }, index) => {
    const isFirstEnding = Number.parseInt(bar.endingLabel, 10) === 1;
    if (!rowsByLine.has(line)) {
      const fitsUnderFirstEnding = firstEndingColumn + remainingCount <= barsPerRow;
      column = bar.endingLabel && !isFirstEnding && fitsUnderFirstEnding ? firstEndingColumn : 0;
      rowsByLine.set(line, [[]]);
    } else if (column === barsPerRow) {
      column = 0;
      rowsByLine.get(line).push([]);
    }
    if (isFirstEnding) firstEndingColumn = column;

    const startStyle = getStartStyle(bar, entries[index - 1]?.bar);
    const timeSig = bar.timeSigChange ?? (index === 0 ? initialTimeSig : null);
    rowsByLine.get(line).at(-1).push({ bar, column, startStyle, timeSig, ending });
    column += 1;
  });
  return rowsByLine;
}
