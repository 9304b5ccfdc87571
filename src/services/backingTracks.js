import { detectAudioExtension } from '../lib/audio/detectAudioExtension';
import { ImportError } from '../lib/import/ImportError';
import { deleteBackingTrack, replaceBackingTrack } from '../storage/backingTracks';
import { createId } from '../storage/createId';
import { commitStagedFile } from '../storage/storedFiles';
import { backingTrackTable } from '../storage/tables';
import { copyWithProgress } from './files/fileBytes';
import { runReleasingTransaction, withStagedFiles } from './files/storedFiles';
import { inspectPickedFile } from './import/importFile';
import { createProgressReporter } from './progress';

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
 * with an `ImportError`, leaves no record and keeps the score's previous track. So does a
 * cancellation through `reportProgress`, with an 'AbortError'.
 */
export async function attachBackingTrack(
  storage,
  { session, scoreId, pickedFile },
  reportProgress = createProgressReporter(),
) {
  const extension = detectAudioExtension(await inspectPickedFile(storage.files, pickedFile));

  await withStagedFiles(storage, async ({ stageFile }) => {
    const stagedFile = await stageFile(
      { extension, byteCount: pickedFile.byteCount },
      (relativePath) =>
        copyWithProgress(storage.files, { uri: pickedFile.uri, relativePath }, reportProgress),
    );
    const uri = await storage.files.getUri(stagedFile.relativePath);
    const durationSeconds = await measureDuration(session, uri);
    await reportProgress(1);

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
