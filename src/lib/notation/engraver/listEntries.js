import { sumValues } from '../../numbers';
import { getValueTicks } from '../notationModel';
import { groupBeamsByMeter, groupExplicitBeams, groupGraceBeams } from './beamGroups';
import { createEntry } from './createEntry';
import { DOWN, UP } from './metrics';

// In staff positions. Voices that cross by more than this exchange their stem directions.
const MAX_VOICE_CROSSING = 2;
const WHOLE_BAR_REST = { tick: 0, value: 1, isMeasureRest: true };

function listVoiceEntries(voice, voiceLocation, measure) {
  const entries = [];
  voice.forEach((note, noteIndex) => {
    const { tick, graceNotes = [] } = note;
    const nextTick = voice[noteIndex + 1]?.tick ?? measure.duration;
    const duration = Math.min(nextTick - tick, getValueTicks(note.value, note.dots));
    const addEntry = (entryNote, order, graceIndex) =>
      entries.push(
        createEntry(
          entryNote,
          voiceLocation,
          { noteIndex, tick, duration, order, graceIndex },
          measure,
        ),
      );
    graceNotes.forEach((graceNote, index) => addEntry(graceNote, index - graceNotes.length, index));
    addEntry(note, 0);
  });
  return entries;
}

function listBeamGroups(voiceEntries, part, measure) {
  const mainEntries = voiceEntries.filter(({ order }) => order === 0);
  const isPickup = mainEntries[0]?.measureIndex === 0;
  const graceGroups = mainEntries
    .filter(({ note }) => note.graceNotes)
    .flatMap(({ noteIndex }) =>
      groupGraceBeams(voiceEntries.filter((entry) => entry.noteIndex === noteIndex && entry.order)),
    );
  const mainGroups = part.hasExplicitBeams
    ? groupExplicitBeams(mainEntries)
    : groupBeamsByMeter(mainEntries, measure, isPickup);
  return [...mainGroups, ...graceGroups];
}

function getMeanPosition(entries) {
  const positions = entries.flatMap((entry) => entry.positions);
  return sumValues(positions) / positions.length;
}

/** Sends the upper voice of a shared staff up and the lower down, wherever they sound together. */
function assignVoiceSides(voices) {
  const isPrinted = ({ note }) => !note.isHidden;
  const isOnOneStaff = voices.flat().every(({ note }) => !note.staffOffset);
  const isSwapped =
    isOnOneStaff && getMeanPosition(voices[1]) - getMeanPosition(voices[0]) > MAX_VOICE_CROSSING;
  const firstSide = isSwapped ? DOWN : UP;
  voices.forEach((voiceEntries, voiceIndex) => {
    const otherEntries = voices
      .filter((other) => other !== voiceEntries)
      .flat()
      .filter(isPrinted);
    for (const entry of voiceEntries) {
      const endTick = entry.note.isMeasureRest ? Infinity : entry.tick + entry.duration;
      const isShared = otherEntries.some(
        (other) =>
          other.rowIndex === entry.rowIndex &&
          other.tick < endTick &&
          (other.note.isMeasureRest || entry.tick < other.tick + other.duration),
      );
      if (isShared) entry.voiceSide = voiceIndex % 2 === 0 ? firstSide : -firstSide;
    }
  });
}

function chooseStemDirection(group, usesStoredDirections) {
  const voiceSide = group.find((entry) => entry.voiceSide)?.voiceSide;
  const { stem } = group.find(({ note }) => note.heads)?.note ?? {};
  if ((stem === 'up' || stem === 'down') && (voiceSide || usesStoredDirections)) {
    return stem === 'up' ? UP : DOWN;
  }
  if (voiceSide) return voiceSide;
  if (group[0].order < 0) return UP;
  // The head furthest from the middle line decides.
  const positions = group.flatMap((entry) => entry.positions);
  return Math.max(...positions) + Math.min(...positions) < 0 ? UP : DOWN;
}

/** Returns whether a beam joins notes on two staves. */
export function isCrossStaff(group) {
  return group.some(({ rowIndex }) => rowIndex !== group[0].rowIndex);
}

function assignStems(group, usesStoredDirections) {
  const upperRowIndex = isCrossStaff(group) && Math.min(...group.map(({ rowIndex }) => rowIndex));
  const direction = chooseStemDirection(group, usesStoredDirections);
  for (const entry of group) {
    if (upperRowIndex === false) entry.stemDirection = direction;
    else entry.stemDirection = entry.rowIndex === upperRowIndex ? DOWN : UP;
    if (entry.voiceSide && entry.note.heads) entry.voiceSide = entry.stemDirection;
  }
}

/** Returns a measure's `voices` (lists of entries) and `beamGroups`, with stems decided. */
export function listEntries(view, measureIndex, { showsEmptyMeasureRests }) {
  const measure = view.getMeasure(measureIndex);
  const voices = [];
  const beamGroups = [];
  measure.staves.forEach((staff, homeRowIndex) => {
    const row = view.rows[homeRowIndex];
    const usesStoredDirections = row.usesStoredDirections || staff.clef === 'percussion';
    const hasRest = staff.voices.length === 0 && showsEmptyMeasureRests;
    const staffVoices = (hasRest ? [[WHOLE_BAR_REST]] : staff.voices).map((voice, voiceIndex) =>
      listVoiceEntries(voice, { measureIndex, homeRowIndex, voiceIndex }, measure),
    );
    if (staffVoices.length > 1) assignVoiceSides(staffVoices);
    for (const voiceEntries of staff.repeatsMeasure ? [] : staffVoices) {
      for (const group of listBeamGroups(voiceEntries, row.part, measure)) {
        group.forEach((entry) => (entry.beamGroup = group));
        assignStems(group, usesStoredDirections);
        beamGroups.push(group);
      }
      for (const entry of voiceEntries) {
        if (!entry.beamGroup) assignStems([entry], usesStoredDirections);
      }
      voices.push(voiceEntries);
    }
  });
  return { voices, beamGroups };
}
