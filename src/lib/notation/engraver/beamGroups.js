import { getMeterTicks, getValueTicks, parseMeter, TICKS_PER_QUARTER } from '../notationModel';

const IRREGULAR_GROUPS = { 5: [3, 2], 7: [2, 2, 3] };

function isBeamable(note) {
  return note.value >= 8 && note.stem !== 'none';
}

/** Returns the duration of each beat of a meter. */
function listBeatTicks(timeSig) {
  const { beatCounts, beatValue } = parseMeter(timeSig);
  const unitTicks = getValueTicks(beatValue);
  const [count] = beatCounts;
  if (beatValue <= 4) return [TICKS_PER_QUARTER];
  if (beatCounts.length > 1) return beatCounts.map((beatCount) => beatCount * unitTicks);
  const groups = count % 3 === 0 ? [3] : (IRREGULAR_GROUPS[count] ?? [2]);
  return groups.map((beatCount) => beatCount * unitTicks);
}

function getBeatIndex(tick, beatTicks) {
  let beatIndex = 0;
  for (let endTick = beatTicks[0]; endTick <= tick;) {
    beatIndex += 1;
    endTick += beatTicks[beatIndex % beatTicks.length];
  }
  return beatIndex;
}

function splitIntoRuns(entries, getGroupKey) {
  const runs = [];
  let previousKey = null;
  for (const entry of entries) {
    const groupKey = entry.note.heads && isBeamable(entry.note) ? getGroupKey(entry) : null;
    if (groupKey !== null && groupKey === previousKey) runs.at(-1).push(entry);
    else if (groupKey !== null) runs.push([entry]);
    previousKey = groupKey;
  }
  return runs.filter((run) => run.length > 1);
}

/**
 * Groups one voice's notes by the beats of the meter. Unbroken eighths join across a half note, or
 * across a whole bar of 3/4.
 */
export function groupBeamsByMeter(entries, { timeSig = '4/4', duration }, isPickup) {
  const beatTicks = listBeatTicks(timeSig);
  const startTick = isPickup ? Math.max(0, getMeterTicks(timeSig) - duration) : 0;
  const eighthCount = { '4/4': 4, C: 4, '2/2': 4, 'C|': 4, '3/2': 4, '3/4': 6 }[timeSig];
  const getRunIndex = ({ tick }) =>
    Math.floor((startTick + tick) / (eighthCount * getValueTicks(8)));

  function isInEighthRun(entry) {
    const run = entries.filter((other) => getRunIndex(other) === getRunIndex(entry));
    return (
      run.length === eighthCount &&
      run.every(({ note }) => note.heads && note.value === 8 && !note.dots && !note.tuplets)
    );
  }

  return splitIntoRuns(entries, (entry) =>
    eighthCount && isInEighthRun(entry)
      ? `run ${getRunIndex(entry)}`
      : `beat ${getBeatIndex(startTick + entry.tick, beatTicks)}`,
  );
}

/**
 * Groups one voice's notes as their `beam` fields say. A short rest may lie under a beam. A group
 * runs to the next 'begin', because Noteworthy Composer writes 'end' on inner notes too.
 */
export function groupExplicitBeams(entries) {
  const groups = [];
  let openGroup = null;
  for (const entry of entries) {
    const { beam, heads } = entry.note;
    if (!isBeamable(entry.note) || (heads && !beam)) {
      openGroup = null;
    } else if (beam === 'begin' || (heads && !openGroup)) {
      openGroup = [entry];
      groups.push(openGroup);
    } else {
      openGroup?.push(entry);
    }
  }
  return groups
    .map((group) => group.slice(0, group.findLastIndex(({ note }) => note.heads) + 1))
    .filter((group) => group.length > 1);
}

/** Groups the grace notes that lead to one note. */
export function groupGraceBeams(entries) {
  return splitIntoRuns(entries, () => 'grace');
}
