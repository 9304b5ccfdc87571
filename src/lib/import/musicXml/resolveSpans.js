import { formatPitch, parsePitch } from '../../notation/pitches';
import { omitUndefined } from './elements';

function compareLocations(first, second) {
  return first.measureIndex - second.measureIndex || first.tick - second.tick;
}

// On one note a slur ends before the next begins, while a trill may begin and end there.
function getEventRank({ kind, action, location, item }) {
  if (!item) return 0;
  const isEarly = (action === 'stop') !== (kind === 'trill');
  return (location.graceIndex ?? Number.MAX_SAFE_INTEGER / 4) * 2 + (isEarly ? 0 : 1);
}

function isSameVoice({ location: first }, { location: second }) {
  return first.staffIndex === second.staffIndex && first.voiceIndex === second.voiceIndex;
}

/** Pairs starts with stops in time order, since a file may list a stop on another staff first. */
function pairEvents(events) {
  const spans = [];
  const openEventsByName = new Map();
  const sortedEvents = events
    .filter(({ location }) => location.measureIndex !== undefined)
    .sort(
      (first, second) =>
        compareLocations(first.location, second.location) ||
        getEventRank(first) - getEventRank(second),
    );
  for (const event of sortedEvents) {
    const name = `${event.kind} ${event.number}`;
    const openEvents = openEventsByName.get(name) ?? [];
    const start =
      openEvents.find((other) => isSameVoice(other, event)) ??
      (event.action === 'stop' && openEvents.at(-1));
    const otherEvents = openEvents.filter((other) => other !== start);
    if (event.action === 'start') {
      openEventsByName.set(name, [...otherEvents, event]);
    } else if (event.action === 'stop' && start) {
      openEventsByName.set(name, otherEvents);
      // A trill line runs to the end of its last note.
      const extraTicks = event.kind === 'trill' ? Math.round(event.item.ticks * 0.9) : 0;
      const end = { ...event.location, tick: event.location.tick + extraTicks };
      spans.push(omitUndefined({ ...start.fields, start: start.location, end }));
    }
  }
  return spans;
}

function shiftOctaves(note, octaves) {
  for (const head of [note, ...(note.graceNotes ?? [])].flatMap(({ heads = [] }) => heads)) {
    const pitch = parsePitch(head.pitch);
    head.pitch = formatPitch({ ...pitch, octave: pitch.octave + octaves });
  }
}

/** The file has sounding pitches under an octave line, and the model has written ones. */
function applyOctaveLine(span, measures, firstStaffIndex) {
  const { start, end } = span;
  let lastLocation = start;
  for (let measureIndex = start.measureIndex; measureIndex <= end.measureIndex; measureIndex += 1) {
    measures[measureIndex].staves.forEach(({ voices }, index) => {
      for (const note of voices.flat()) {
        const location = {
          measureIndex,
          staffIndex: firstStaffIndex + index + (note.staffOffset ?? 0),
          tick: note.tick,
        };
        const isUnderLine =
          location.staffIndex === start.staffIndex &&
          compareLocations(start, location) <= 0 &&
          compareLocations(location, end) < 0;
        if (!isUnderLine) continue;
        shiftOctaves(note, -span.octaves);
        if (compareLocations(location, lastLocation) > 0) lastLocation = location;
      }
    });
  }
  span.end = lastLocation;
}

/** Returns the spans of a part from its start and stop events, and applies its octave lines. */
export function resolveSpans({ spanEvents, firstStaffIndex }, measures) {
  const spans = pairEvents(spanEvents);
  for (const span of spans.filter(({ type }) => type === 'octave')) {
    applyOctaveLine(span, measures, firstStaffIndex);
  }
  return spans;
}
