import { writeAllBytes } from './fileBytes';

const EXPORT_DIRECTORY = 'exports';

export function deleteExports(cacheFiles) {
  return cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
}

/**
 * Returns the cache path for a new export, after deleting the previous one. An export cannot be
 * deleted when the share sheet closes, because the receiving app may still be reading it.
 */
export async function prepareExportPath(cacheFiles, fileName) {
  await deleteExports(cacheFiles);
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

/** Writes `bytes` to the cache and returns the file's URI. Name it with `createFileName`. */
export async function writeExportFile(cacheFiles, fileName, bytes) {
  const relativePath = await prepareExportPath(cacheFiles, fileName);
  await writeAllBytes(cacheFiles, relativePath, bytes);
  return cacheFiles.getUri(relativePath);
}
