import { parseMidi } from 'midi-file';

import { ImportError } from '../ImportError';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

function readTag(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Returns the standard MIDI file inside an RMID container, or `bytes` when there is none. */
function unwrapRiff(bytes) {
  if (readTag(bytes, 0) !== 'RIFF') return bytes;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= bytes.length) {
    const start = offset + CHUNK_HEADER_BYTES;
    const byteCount = view.getUint32(offset + 4, true);
    if (readTag(bytes, offset) === 'data') return bytes.subarray(start, start + byteCount);
    offset = start + byteCount + (byteCount % 2);
  }
  throw new ImportError('damaged', 'RIFF container has no data chunk');
}

/**
 * midi-file takes any array-like with `slice`, and trusts the lengths in the file: it accepts a
 * truncated chunk, and loops forever on a length that overflows to a negative number. This view's
 * `slice` refuses both.
 */
function createBoundedView(bytes, start, end) {
  if (!(start <= end && end <= bytes.length)) {
    throw new RangeError(`range ${start} to ${end} is outside ${bytes.length} bytes`);
  }
  const view = bytes.subarray(start, end);
  view.slice = (sliceStart, sliceEnd) => createBoundedView(view, sliceStart, sliceEnd);
  return view;
}

function parseChunks(bytes) {
  try {
    return parseMidi(createBoundedView(bytes, 0, bytes.length));
  } catch (cause) {
    throw new ImportError('damaged', `MIDI data is malformed: ${cause}`, { cause });
  }
}

/**
 * Parses a standard MIDI file or an RMID file into `{ format, ticksPerQuarter, tracks }`, where a
 * track lists midi-file's events. Throws an ImportError for a damaged one.
 */
export function parseMidiFile(bytes) {
  const { header, tracks } = parseChunks(unwrapRiff(bytes));
  // A file that is timed in SMPTE frames has no beat. At the default 120 BPM, one is half a second.
  const ticksPerQuarter =
    header.ticksPerBeat ?? (header.framesPerSecond * header.ticksPerFrame) / 2;
  if (!(ticksPerQuarter > 0)) {
    throw new ImportError('damaged', `division must be positive, received ${ticksPerQuarter}`);
  }
  if (tracks.length !== header.numTracks) {
    throw new ImportError('damaged', `expected ${header.numTracks} tracks, found ${tracks.length}`);
  }
  return { format: header.format, ticksPerQuarter, tracks };
}
