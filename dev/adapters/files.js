import SparkMD5 from 'spark-md5';

async function getDirectory(segments) {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) {
    directory = await directory.getDirectoryHandle(segment, { create: true });
  }
  return directory;
}

function createBlobReader(blob) {
  return {
    byteCount: blob.size,
    read: async (offset, byteCount) =>
      new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
    close: async () => {},
  };
}

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

function ignoreMissingFile(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

/** The file adapter over the browser's origin-private file system. URIs are blob URLs. */
function createFiles(rootName) {
  async function locateEntry(relativePath) {
    const segments = [rootName, ...relativePath.split('/')];
    return { directory: await getDirectory(segments.slice(0, -1)), name: segments.at(-1) };
  }

  async function getBlob(relativePath) {
    const { directory, name } = await locateEntry(relativePath);
    return (await directory.getFileHandle(name)).getFile();
  }

  async function openWriter(relativePath) {
    const { directory, name } = await locateEntry(relativePath);
    return (await directory.getFileHandle(name, { create: true })).createWritable();
  }

  async function deleteEntry(relativePath) {
    const { directory, name } = await locateEntry(relativePath);
    await directory.removeEntry(name, { recursive: true }).catch(ignoreMissingFile);
  }

  return {
    getUri: async (relativePath) => URL.createObjectURL(await getBlob(relativePath)),
    getHash: async (relativePath) =>
      SparkMD5.ArrayBuffer.hash(await (await getBlob(relativePath)).arrayBuffer()),
    getSize: (relativePath) => getBlob(relativePath).then((blob) => blob.size, ignoreMissingFile),

    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    openReader: async (relativePath) => createBlobReader(await getBlob(relativePath)),
    openWriter,
    delete: deleteEntry,
    deleteDirectory: deleteEntry,

    openUri: async (uri) => createBlobReader(await fetchBlob(uri)),
    deleteUri: async (uri) => URL.revokeObjectURL(uri),

    async copyFromUri(uri, relativePath) {
      const writer = await openWriter(relativePath);
      await writer.write(await fetchBlob(uri));
      await writer.close();
    },
  };
}

export const files = createFiles('documents');
export const cacheFiles = createFiles('cache');
