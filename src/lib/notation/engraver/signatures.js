import { Clef, KeySignature, TimeSignature } from 'vexflow/core';

import { Drawing } from './Drawing';
import { drawElement, originStave } from './vexflowContext';

const VEXFLOW_CLEFS = {
  treble8vb: ['treble', '8vb'],
  treble8va: ['treble', '8va'],
  bass8vb: ['bass', '8vb'],
  bass8va: ['bass', '8va'],
  mezzoSoprano: ['mezzo-soprano'],
  baritoneC: ['baritone-c'],
  baritoneF: ['baritone-f'],
};
const SIGNATURE_GAP = 9;

const signatureCache = new Map();

/** Returns `{ shapes, width }` with the left edge at x = 0. */
function getSignature(cacheKey, createElement) {
  if (!signatureCache.has(cacheKey)) {
    const element = createElement().setStave(originStave);
    const drawing = new Drawing(0);
    drawElement(element, drawing);
    signatureCache.set(cacheKey, { shapes: drawing.shapes, width: element.getWidth() });
  }
  return signatureCache.get(cacheKey);
}

/** Returns a clef as `{ shapes, width }`. `size` is 'default', or 'small' for a change. */
export function getClefSignature(clef, size) {
  const [type, octave] = VEXFLOW_CLEFS[clef] ?? [clef];
  return getSignature(`${clef} ${size}`, () => new Clef(type, size, octave));
}

function formatKeySpec(keyFifths) {
  return keyFifths < 0 ? `flats_${-keyFifths}` : `sharps_${keyFifths}`;
}

// Naturals cancel the old key only where the new one has no signs of its own.
function getKeySignature({ clef, keyFifths }, previousFifths = 0) {
  const cancelledFifths = keyFifths === 0 ? previousFifths : 0;
  if (clef === 'percussion' || (keyFifths === 0 && cancelledFifths === 0)) return null;
  const [clefType] = VEXFLOW_CLEFS[clef] ?? [clef];
  return getSignature(`${clef} ${keyFifths} ${cancelledFifths}`, () =>
    new KeySignature(formatKeySpec(keyFifths), formatKeySpec(cancelledFifths)).setClef(clefType),
  );
}

function listKeyChanges(measure, previousMeasure) {
  return measure.staves.map((staff, rowIndex) => {
    const previousFifths = previousMeasure.staves[rowIndex].keyFifths;
    return staff.keyFifths === previousFifths ? null : getKeySignature(staff, previousFifths);
  });
}

function listMeterChanges({ timeSig, staves }, previousMeasure) {
  if (!timeSig || timeSig === previousMeasure?.timeSig) return [];
  return staves.map(() => getSignature(timeSig, () => new TimeSignature(timeSig)));
}

/** Aligns each kind of signature across the rows. Returns `{ groups: [{ x, byRow }], width }`. */
function alignSignatures(signaturesByKind) {
  const groups = [];
  let width = 0;
  for (const byRow of signaturesByKind.filter((signatures) => signatures.some(Boolean))) {
    groups.push({ x: width + SIGNATURE_GAP, byRow });
    width += SIGNATURE_GAP + Math.max(...byRow.map((signature) => signature?.width ?? 0));
  }
  return { groups, width };
}

/** Returns the clefs, keys and new meter that open a system. */
export function getOpeningSignatures(view, measureIndex) {
  const measure = view.getMeasure(measureIndex);
  return alignSignatures([
    measure.staves.map(({ clef }) => getClefSignature(clef, 'default')),
    measure.staves.map((staff) => getKeySignature(staff)),
    listMeterChanges(measure, view.getMeasure(measureIndex - 1)),
  ]);
}

/** Returns the key and meter that change at a measure. They also end the system before it. */
export function getChangedSignatures(view, measureIndex) {
  const measure = view.getMeasure(measureIndex);
  const previousMeasure = view.getMeasure(measureIndex - 1);
  if (!measure || !previousMeasure) return alignSignatures([]);
  return alignSignatures([
    listKeyChanges(measure, previousMeasure),
    listMeterChanges(measure, previousMeasure),
  ]);
}

/** Draws aligned signatures from `x`. */
export function drawSignatures({ groups }, x, drawings) {
  for (const group of groups) {
    group.byRow.forEach((signature, rowIndex) => {
      signature?.shapes.forEach((shape) => drawings[rowIndex].addShape(shape, x + group.x));
    });
  }
}
