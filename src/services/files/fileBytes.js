import { createYielder } from '../../lib/eventLoop';
import { assertByteLimit } from '../../lib/import/ImportError';

// File handles are synchronous on the phone, so a long transfer yields between chunks.
export const CHUNK_BYTES = 256 * 1024;

/** Reads a whole file into one array and closes `reader`. A file over `maxBytes` is not read. */
export async function readAllBytes(reader, maxBytes = Infinity) {
  try {
    assertByteLimit(reader.byteCount, maxBytes);
    const yieldWhenDue = createYielder();
    const bytes = new Uint8Array(reader.byteCount);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      bytes.set(await reader.read(offset, Math.min(CHUNK_BYTES, bytes.length - offset)), offset);
      await yieldWhenDue();
    }
    return bytes;
  } finally {
    await reader.close();
  }
}

/** Copies the file at `uri` to `relativePath`, awaiting `reportProgress` after each chunk. */
export async function copyWithProgress(files, { uri, relativePath }, reportProgress) {
  const reader = await files.openUri(uri);
  let writer;
  try {
    writer = await files.openWriter(relativePath);
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTES) {
      const chunk = await reader.read(offset, Math.min(CHUNK_BYTES, reader.byteCount - offset));
      await writer.write(chunk);
      await reportProgress((offset + chunk.length) / reader.byteCount);
    }
  } finally {
    await reader.close();
    await writer?.close();
  }
}

/** Creates or replaces the file at `relativePath` of the `files` adapter. */
export async function writeAllBytes(files, relativePath, bytes) {
  const writer = await files.openWriter(relativePath);
  try {
    const yieldWhenDue = createYielder();
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await writer.write(bytes.slice(offset, offset + CHUNK_BYTES));
      await yieldWhenDue();
    }
  } finally {
    await writer.close();
  }
}
