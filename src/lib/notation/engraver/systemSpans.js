/** Returns the x of a tick in a positioned measure, between the columns around it. */
export function getTickX({ columns, measure, endX }, tick) {
  const timedColumns = columns.filter(({ order }) => order === 0);
  const before = timedColumns.findLast((column) => column.tick <= tick) ?? timedColumns[0];
  const after = timedColumns.find((column) => column.tick > tick) ?? {
    tick: measure.duration,
    x: endX,
  };
  if (after.tick <= before.tick) return before.x;
  const fraction = Math.min(1, (tick - before.tick) / (after.tick - before.tick));
  return before.x + (after.x - before.x) * fraction;
}

function findBar(bars, { measureIndex }) {
  return bars.find(
    (bar) => bar.measureIndex <= measureIndex && measureIndex < bar.measureIndex + bar.mergedCount,
  );
}

function findEntry(bar, { staffIndex, voiceIndex, tick, graceIndex }, rows) {
  return bar?.entries.find(
    (entry) =>
      entry.tick === tick &&
      entry.voiceIndex === voiceIndex &&
      entry.graceIndex === graceIndex &&
      rows[entry.homeRowIndex].staffIndex === staffIndex,
  );
}

/** A hairpin that ends on a downbeat stops at the barline, so that no stub of it opens a system. */
function trimHairpin(span) {
  const { type, start, end } = span;
  const isHairpin = type === 'crescendo' || type === 'diminuendo';
  if (!isHairpin || end.tick > 0 || end.measureIndex <= start.measureIndex) return span;
  return { ...span, end: { ...end, measureIndex: end.measureIndex - 1, tick: Infinity } };
}

/**
 * Returns the part of each span that lies in a system: the model span with `rowIndex`, `left`,
 * `right`, `startsHere`, `endsHere`, and `startEntry` and `endEntry` where it is fixed to notes.
 */
export function listSystemSpans(view, bars) {
  const [firstBar, lastBar] = [bars[0], bars.at(-1)];
  const endMeasureIndex = lastBar.measureIndex + lastBar.mergedCount;
  return view.spans
    .map(trimHairpin)
    .filter(
      ({ start, end }) =>
        start.measureIndex < endMeasureIndex && end.measureIndex >= firstBar.measureIndex,
    )
    .map((span) => {
      const [startBar, endBar] = [findBar(bars, span.start), findBar(bars, span.end)];
      return {
        ...span,
        rowIndex: view.rows.findIndex(({ staffIndex }) => staffIndex === span.start.staffIndex),
        startsHere: Boolean(startBar),
        endsHere: Boolean(endBar),
        left: startBar ? getTickX(startBar, span.start.tick) : firstBar.notesX,
        right: endBar ? getTickX(endBar, span.end.tick) : lastBar.endX,
        startEntry: findEntry(startBar, span.start, view.rows),
        endEntry: findEntry(endBar, span.end, view.rows),
      };
    })
    .filter(({ rowIndex }) => rowIndex >= 0);
}
