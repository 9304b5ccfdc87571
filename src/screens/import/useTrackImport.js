import { useAttachBackingTrack } from '../../hooks/useAttachBackingTrack';
import { useCancellableTask } from '../../hooks/useCancellableTask';

/** Makes an entry's audio file a score's backing track. `fraction` is null unless it is copying. */
export function useTrackImport(finishStep) {
  const attach = useAttachBackingTrack();
  const { fraction, runTask, cancelTask } = useCancellableTask();

  async function attachTrack({ id, pickedFile }, score) {
    const isAttached = await runTask((reportProgress) => attach(score, pickedFile, reportProgress));
    if (isAttached) finishStep({ entryIds: [id], summary: `Backing track for “${score.title}”` });
  }

  return { fraction, attachTrack, cancel: cancelTask };
}
