import { Gunzip } from 'fflate';
import { parseBinary } from 'plist';

import { MAX_XML_BYTES } from '../../../constants/limits';
import { assertByteLimit, ImportError } from '../ImportError';
import { convertForScoreEntries } from './forScoreEntries';

// Deflate expands at most 1,032 times, so one chunk overshoots the limit by at most 17 MB.
const CHUNK_BYTE_COUNT = 16_384;
const SIZE_FIELD_BYTE_COUNT = 4;

function decompressGzip(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const declaredByteCount = view.getUint32(bytes.length - SIZE_FIELD_BYTE_COUNT, true);
  // In a truncated file the last bytes are not a size, and mostly give an impossible one.
  if (declaredByteCount > bytes.length * 1032) {
    throw new RangeError(`declaredByteCount ${declaredByteCount} exceeds what deflate can hold`);
  }
  assertByteLimit(declaredByteCount, MAX_XML_BYTES);

  const output = new Uint8Array(declaredByteCount);
  let byteCount = 0;
  const stream = new Gunzip((chunk) => {
    // This throws as soon as the data exceeds its declared size.
    output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return output;
}

function isPdf(value) {
  return value instanceof Uint8Array && String.fromCharCode(...value.subarray(0, 4)) === '%PDF';
}

/** An NSKeyedArchiver graph is a flat array of objects that refer to each other by index. */
function listEntries({ $objects: objects, $top: top }) {
  const resolveReference = (reference) => objects[reference.CF$UID];
  const getString = (value) => {
    const text = value?.['NS.string'] ?? value;
    return typeof text === 'string' && text !== '$null' ? text : undefined;
  };

  return resolveReference(top.setlist)['NS.objects'].map((reference) => {
    const dictionary = resolveReference(reference);
    const values = dictionary['NS.objects'].map(resolveReference);
    const fields = new Map(
      dictionary['NS.keys'].map((key, index) => [resolveReference(key), values[index]]),
    );
    return {
      title: getString(fields.get('Title')),
      // A bookmark's path names its book, and not its song.
      path: fields.has('Bookmark') ? '' : getString(fields.get('FilePath')),
      isPlaceholder: Boolean(fields.get('Placeholder')),
      pdfBytes: fields.has('Bookmark')
        ? undefined
        : values.map((value) => value?.['NS.data'] ?? value).find(isPdf),
    };
  });
}

/**
 * Reads the .4ss that forScore itself writes: a gzipped binary property list. It stores no name.
 * Rejects with an `ImportError`.
 */
export async function readNativeForScore(bytes) {
  let entries;
  try {
    entries = listEntries(parseBinary(decompressGzip(bytes)));
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError('damaged', `native setlist is invalid: ${cause.message}`, { cause });
  }
  return convertForScoreEntries('', entries);
}
