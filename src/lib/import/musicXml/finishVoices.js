// Turns the items of one measure (see readNote) into the model's voices.
import { getValueTicks, TICKS_PER_WHOLE } from '../../notation/notationModel';
import { omitUndefined } from './elements';

function addTuplet(items, firstIndex, lastIndex, { label, hasBracket }) {
  if (!label) return;
  const { note } = items[firstIndex];
  const tuplet = omitUndefined({ label, noteCount: lastIndex - firstIndex + 1, hasBracket });
  note.tuplets = [...(note.tuplets ?? []), tuplet];
}

function addMarkedTuplets(items) {
  const openTuplets = new Map();
  items.forEach(({ tupletEvents }, index) => {
    for (const event of tupletEvents) {
      const openTuplet = openTuplets.get(event.number);
      if (event.type === 'start') {
        openTuplets.set(event.number, { ...event, index });
      } else if (openTuplet) {
        addTuplet(items, openTuplet.index, index, openTuplet);
        openTuplets.delete(event.number);
      }
    }
  });
  for (const tuplet of openTuplets.values()) {
    const lastIndex = Math.max(
      tuplet.index,
      items.findLastIndex(({ ratio }) => ratio),
    );
    addTuplet(items, tuplet.index, lastIndex, tuplet);
  }
}

/** Without `tuplet` elements, a tuplet ends where its notes add up to whole units of one value. */
function addImpliedTuplets(items) {
  let firstIndex = 0;
  let printedTicks = 0;
  items.forEach(({ note, ratio, isPairedTremolo }, index) => {
    if (!ratio || isPairedTremolo || !Number.isSafeInteger(ratio.actual)) return;
    if (printedTicks === 0) firstIndex = index;
    printedTicks += getValueTicks(note.value, note.dots);
    const isComplete = Number.isInteger(Math.log2((TICKS_PER_WHOLE * ratio.actual) / printedTicks));
    if (isComplete || items[index + 1]?.ratio?.actual !== ratio.actual) {
      addTuplet(items, firstIndex, index, { label: String(ratio.actual) });
      printedTicks = 0;
    }
  });
}

function createSpacerItem({ tick, staffIndex }) {
  return {
    note: { tick, value: 16, isHidden: true },
    tick,
    staffIndex,
    tupletEvents: [],
    location: {},
  };
}

/** Returns the main items, each with its `graceItems`. Final grace notes get a hidden main note. */
function attachGraceItems(items) {
  const mainItems = [];
  let graceItems = [];
  for (const item of items.at(-1).isGrace ? [...items, createSpacerItem(items.at(-1))] : items) {
    if (!item.isGrace) {
      mainItems.push(Object.assign(item, { graceItems }));
      graceItems = [];
    } else if (item.note.heads) {
      graceItems.push(item);
    }
  }
  return mainItems;
}

/** A voice belongs to the staff that has most of its notes. */
function getHomeStaffIndex(items) {
  const countItems = (staffIndex) => items.filter((item) => item.staffIndex === staffIndex).length;
  const staffIndexes = [...new Set(items.map(({ staffIndex }) => staffIndex))];
  return staffIndexes.reduce((best, index) =>
    countItems(index) > countItems(best) ? index : best,
  );
}

function markMeasureRest(items, measureTicks) {
  for (const { note, ticks } of items) {
    const isOnlyRest = items.length === 1 && !note.heads && !note.isHidden && !note.lyrics;
    if (isOnlyRest && (note.isMeasureRest || ticks >= measureTicks)) {
      Object.assign(note, { isMeasureRest: true, value: 1 });
      delete note.dots;
    } else if (note.isMeasureRest) {
      delete note.isMeasureRest;
    }
  }
}

function isPrintedItem({ note, graceItems }) {
  return !note.isHidden || note.lyrics || graceItems.length > 0;
}

function createVoice(items, homeIndex, voiceLocation) {
  const locateNote = (item, location) => {
    if (item.staffIndex !== homeIndex) item.note.staffOffset = item.staffIndex - homeIndex;
    Object.assign(item.location, voiceLocation, location);
    return item.note;
  };
  return items.map((item) => {
    const { tick, graceItems } = item;
    if (graceItems.length > 0) {
      item.note.graceNotes = graceItems.map((graceItem, graceIndex) =>
        locateNote(graceItem, { tick, graceIndex }),
      );
    }
    return locateNote(item, { tick });
  });
}

/** Returns the voices of each staff of a part. `meterTicks` is the duration of a full measure. */
export function finishVoices(state, meterTicks) {
  const voicesByStaff = state.staves.map(() => []);
  const voiceIds = [...state.voices.keys()].sort(
    (first, second) => Number.parseInt(first, 10) - Number.parseInt(second, 10) || 0,
  );
  for (const voiceId of voiceIds) {
    const items = attachGraceItems(state.voices.get(voiceId));
    if (!items.some(isPrintedItem)) continue;
    if (items.some(({ tupletEvents }) => tupletEvents.length > 0)) addMarkedTuplets(items);
    else addImpliedTuplets(items);
    markMeasureRest(items, meterTicks);
    const homeIndex = getHomeStaffIndex(items);
    const voices = voicesByStaff[homeIndex];
    const staffIndex = state.firstStaffIndex + homeIndex;
    voices.push(
      createVoice(items, homeIndex, {
        measureIndex: state.measureIndex,
        staffIndex,
        voiceIndex: voices.length,
      }),
    );
  }

  const allItems = [...state.voices.values()].flat();
  return voicesByStaff.map((voices, staffIndex) => {
    const hasCrossStaffNotes =
      voices.length === 0 &&
      allItems.some((item) => item.staffIndex === staffIndex && item.note.heads);
    // An empty staff would show a whole-bar rest on top of another staff's notes.
    if (hasCrossStaffNotes) return [[createSpacerItem({ tick: 0 }).note]];
    const isPlainRest = ([{ isMeasureRest, symbols, graceNotes }]) =>
      isMeasureRest && !symbols && !graceNotes;
    return voices.every(isPlainRest) ? [] : voices;
  });
}
