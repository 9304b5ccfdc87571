import { detectAudioExtension } from '../lib/audio/detectAudioExtension';
import { HEAD_BYTE_COUNT } from '../lib/import/detectFileKind';
import { ImportError } from '../lib/import/ImportError';
import { deleteBackingTrack, replaceBackingTrack } from '../storage/backingTracks';
import { createId } from '../storage/createId';
import { commitStagedFile } from '../storage/storedFiles';
import { backingTrackTable } from '../storage/tables';
import { runReleasingTransaction, withStagedFiles } from './storedFiles';

async function inspectPickedFile(files, { uri, name }) {
  const reader = await files.openUri(uri);
  try {
    const { byteCount } = reader;
    const headBytes = await reader.read(0, Math.min(HEAD_BYTE_COUNT, byteCount));
    return { byteCount, extension: detectAudioExtension({ fileName: name, headBytes, byteCount }) };
  } finally {
    await reader.close();
  }
}

/** Only the device's player can tell whether it decodes a file. */
async function measureDuration(session, uri) {
  try {
    const { player, durationSeconds } = await session.loadPlayer({ uri });
    player.release();
    return durationSeconds;
  } catch (cause) {
    throw new ImportError('damaged', cause.message, { cause });
  }
}

/**
 * Copies `pickedFile` into the library as the score's track. A file that cannot be played rejects
 * with an `ImportError`, leaves no record and keeps the score's previous track.
 */
export async function attachBackingTrack(storage, { session, scoreId, pickedFile }) {
  const { byteCount, extension } = await inspectPickedFile(storage.files, pickedFile);

  await withStagedFiles(storage, async ({ stageCopy }) => {
    const stagedFile = await stageCopy({ uri: pickedFile.uri, byteCount }, extension);
    const uri = await storage.files.getUri(stagedFile.relativePath);
    const durationSeconds = await measureDuration(session, uri);

    await runReleasingTransaction(storage, async (transaction) => {
      await commitStagedFile(transaction, stagedFile);
      await replaceBackingTrack(transaction, {
        id: createId(),
        scoreId,
        fileId: stagedFile.id,
        fileName: pickedFile.name,
        durationSeconds,
        volume: 1,
      });
    });
  });
}

/** Deletes the score's track and its file. */
export function removeBackingTrack(storage, scoreId) {
  return runReleasingTransaction(storage, (transaction) =>
    deleteBackingTrack(transaction, scoreId),
  );
}

/** `volume` is from 0 to 1. */
export function saveBackingTrackVolume(database, trackId, volume) {
  return database.runTransaction((transaction) =>
    backingTrackTable.updateRow(transaction, trackId, { volume }),
  );
}
