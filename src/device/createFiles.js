import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Expo leaves these unencoded in a path, and on Android `java.net.URI` then throws.
const UNENCODED_CHARACTER_PATTERN = /[[\]|]/g;

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function openFileReader(file) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: handle.size,
    async read(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: async () => handle.close(),
  };
}

function openFileWriter(file) {
  createParentDirectory(file);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/**
 * Returns the file adapter for one root directory. Paths are relative to it. A `uri` is the
 * `file://` address of a temporary copy from the picker, the camera or another app.
 */
export function createFiles(rootDirectory) {
  function getFile(relativePath) {
    const uri = Paths.join(rootDirectory, relativePath);
    return new File(uri.replace(UNENCODED_CHARACTER_PATTERN, encodeURIComponent));
  }

  return {
    getUri: async (relativePath) => getFile(relativePath).uri,
    getHash: async (relativePath) => getFile(relativePath).md5,
    getFreeBytes: async () => Paths.availableDiskSpace,

    /** Resolves to the size in bytes, or null when the file does not exist. */
    async getSize(relativePath) {
      const file = getFile(relativePath);
      return file.exists ? file.size : null;
    },

    openReader: async (relativePath) => openFileReader(getFile(relativePath)),
    openWriter: async (relativePath) => openFileWriter(getFile(relativePath)),
    delete: async (relativePath) => deleteIfPresent(getFile(relativePath)),
    deleteDirectory: async (relativePath) =>
      deleteIfPresent(new Directory(rootDirectory, relativePath)),

    openUri: async (uri) => openFileReader(new File(uri)),
    deleteUri: async (uri) => deleteIfPresent(new File(uri)),

    async copyFromUri(uri, relativePath) {
      const file = getFile(relativePath);
      createParentDirectory(file);
      await new File(uri).copy(file);
    },
  };
}
