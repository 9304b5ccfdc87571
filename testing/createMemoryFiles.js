import { createHash } from 'node:crypto';

const bytesByUri = new Map();

function getExistingBytes(uri) {
  if (!bytesByUri.has(uri)) throw new Error(`uri ${uri} does not exist`);
  return bytesByUri.get(uri);
}

async function openUri(uri) {
  const bytes = getExistingBytes(uri);
  return {
    byteCount: bytes.length,
    async read(offset, byteCount) {
      if (byteCount < 0)
        throw new RangeError(`byteCount must not be negative, received ${byteCount}`);
      return bytes.slice(offset, offset + byteCount);
    },
    close: async () => {},
  };
}

let uriCount = 0;

function createUniqueUri() {
  uriCount += 1;
  return `memory://${uriCount}/`;
}

/** Returns what the document picker gives for a file with `content`: a string or bytes. */
export function createPickedFile(name, content) {
  const uri = createUniqueUri() + name;
  const bytes = new Uint8Array(Buffer.from(content));
  bytesByUri.set(uri, bytes);
  return { uri, name, byteCount: bytes.length };
}

/** Returns a file adapter in memory. `listPaths` and `getBytes` exist for assertions. */
export function createMemoryFiles() {
  const rootUri = createUniqueUri();
  const listUris = (prefix) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));

  return {
    listPaths: () => listUris(rootUri).map((uri) => uri.slice(rootUri.length)),
    getBytes: (relativePath) => getExistingBytes(rootUri + relativePath),

    getUri: async (relativePath) => rootUri + relativePath,
    getSize: async (relativePath) => bytesByUri.get(rootUri + relativePath)?.length ?? null,
    getHash: async (relativePath) =>
      createHash('md5')
        .update(getExistingBytes(rootUri + relativePath))
        .digest('hex'),
    getFreeBytes: async () => 10_000_000_000,

    openReader: (relativePath) => openUri(rootUri + relativePath),
    async openWriter(relativePath) {
      const chunks = [];
      bytesByUri.set(rootUri + relativePath, new Uint8Array());
      return {
        write: async (bytes) => chunks.push(Uint8Array.from(bytes)),
        close: async () =>
          bytesByUri.set(rootUri + relativePath, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    delete: async (relativePath) => bytesByUri.delete(rootUri + relativePath),
    deleteDirectory: async (relativePath) =>
      listUris(`${rootUri}${relativePath}/`).forEach((uri) => bytesByUri.delete(uri)),

    openUri,
    deleteUri: async (uri) => bytesByUri.delete(uri),
    copyFromUri: async (uri, relativePath) =>
      bytesByUri.set(rootUri + relativePath, getExistingBytes(uri)),
  };
}
