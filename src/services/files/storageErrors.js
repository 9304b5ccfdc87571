// SQLite's, Android's and iOS's words for a full disk.
const STORAGE_FULL_PATTERN = /database or disk is full|ENOSPC|No space left|enough space/i;

/** Tells whether a database or file write failed because the disk is full. */
export function isStorageFullError(error) {
  return error.code === 'storageFull' || STORAGE_FULL_PATTERN.test(error.message);
}

/** Returns the text that tells the user why a change was not saved. */
export function describeSaveError(error) {
  return isStorageFullError(error)
    ? 'Not enough space to save. Free some space and try again.'
    : 'That could not be saved. Please try again.';
}
