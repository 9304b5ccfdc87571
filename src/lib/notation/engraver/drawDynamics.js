import { measureGlyphs } from './Drawing';
import { formatDynamic } from './glyphs';
import { DOWN, getOutermostY, NOTEHEAD_WIDTH, STAFF_HEIGHT, UP } from './metrics';
import { findBaseline } from './stackText';

const DYNAMIC_SIZE = 36;
const HAIRPIN_OPENING = 5.5;
// A hairpin's axis lies at half the height of the letter m.
const HAIRPIN_AXIS_HEIGHT = 5;
const MIN_HAIRPIN_LENGTH = 18;
const ITEM_GAP = 7;
// Dynamics and hairpins nearer to each other than this share a baseline.
const MAX_CHAIN_GAP = 60;

/** Returns the width, ascent and descent of a dynamic such as 'mf'. */
export function measureDynamic(text) {
  return measureGlyphs(formatDynamic(text), DYNAMIC_SIZE);
}

function createDynamicItem({ x, text, side }) {
  const characters = formatDynamic(text);
  const { width, ascent, descent } = measureDynamic(text);
  const left = x + NOTEHEAD_WIDTH / 2 - Math.min(width / 2, 12);
  return { characters, side, left, right: left + width, ascent, descent };
}

/** A hairpin stops short of the dynamics at its two ends. */
function createHairpinItem(span, dynamics) {
  let [left, right] = [span.left, span.right - ITEM_GAP];
  let isEndFixed = !span.endsHere;
  for (const dynamic of dynamics.filter(({ side }) => side === span.side)) {
    if (dynamic.right + ITEM_GAP < left || dynamic.left - ITEM_GAP > right) continue;
    if (dynamic.left - left < right - dynamic.right) {
      left = dynamic.right + ITEM_GAP;
    } else {
      right = dynamic.left - ITEM_GAP;
      isEndFixed = true;
    }
  }
  if (isEndFixed) left = Math.min(left, right - MIN_HAIRPIN_LENGTH);
  const ascent = HAIRPIN_AXIS_HEIGHT + HAIRPIN_OPENING;
  return {
    span,
    side: span.side,
    left,
    right: Math.max(right, left + MIN_HAIRPIN_LENGTH),
    ascent,
    descent: 1,
  };
}

function drawHairpin({ span, left, right }, baselineY, drawing) {
  const axisY = baselineY - HAIRPIN_AXIS_HEIGHT;
  const isCrescendo = span.type === 'crescendo';
  // The narrow end stays a little open where the hairpin continues on another system.
  const narrowOpening = (isCrescendo ? span.startsHere : span.endsHere) ? 0 : HAIRPIN_OPENING / 2.5;
  const [narrowX, wideX] = isCrescendo ? [left, right] : [right, left];
  for (const sign of [1, -1]) {
    drawing.addPolyline([
      [narrowX, axisY + sign * narrowOpening],
      [wideX, axisY + sign * HAIRPIN_OPENING],
    ]);
  }
}

function splitIntoChains(items) {
  const chains = [];
  for (const item of items.sort((first, second) => first.left - second.left)) {
    const gap = item.left - (chains.at(-1)?.at(-1).right ?? -Infinity);
    if (gap >= 0 && gap < MAX_CHAIN_GAP) chains.at(-1).push(item);
    else chains.push([item]);
  }
  return chains;
}

/** Draws a row's dynamics and hairpins. Each has `side`; a mark has `x` and a span its extent. */
export function drawDynamics(marks, hairpins, drawing) {
  const dynamics = marks.map(createDynamicItem);
  const items = [...dynamics, ...hairpins.map((span) => createHairpinItem(span, dynamics))];
  for (const side of [UP, DOWN]) {
    for (const chain of splitIntoChains(items.filter((item) => item.side === side))) {
      const baselineY = chain.reduce(
        (y, item) => getOutermostY(side, y, findBaseline(drawing, side, item)),
        side === UP ? -14 : STAFF_HEIGHT + 24,
      );
      for (const item of chain) {
        if (item.span) drawHairpin(item, baselineY, drawing);
        else drawing.addGlyphs(item.characters, item.left, baselineY, DYNAMIC_SIZE);
      }
    }
  }
}
