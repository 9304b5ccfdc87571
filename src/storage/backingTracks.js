import { backingTrackTable } from './tables';

/** Returns the score's track with the `relativePath` and `byteCount` of its file, or null. */
export async function getBackingTrack(reader, scoreId) {
  const [track] = await reader.getAll(
    `SELECT BackingTrack.*, relativePath, byteCount
     FROM BackingTrack JOIN StoredFile ON StoredFile.id = fileId
     WHERE scoreId = ?`,
    [scoreId],
  );
  return track ?? null;
}

export async function deleteBackingTrack(transaction, scoreId) {
  await transaction.run('DELETE FROM BackingTrack WHERE scoreId = ?', [scoreId]);
}

/** A score has one track, so this replaces any that `track.scoreId` already has. */
export async function replaceBackingTrack(transaction, track) {
  await deleteBackingTrack(transaction, track.scoreId);
  await backingTrackTable.insertRows(transaction, [track]);
}
