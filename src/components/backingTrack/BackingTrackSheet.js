import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { useAttachBackingTrack } from '../../hooks/useAttachBackingTrack';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { formatByteCount, formatDuration } from '../../lib/text/formatValues';
import { removeBackingTrack } from '../../services/backingTracks';
import { ActionButton } from '../controls/ActionButton';
import { EmptyListMessage } from '../feedback/EmptyListMessage';
import { ProgressFooter } from '../feedback/ProgressFooter';
import { QueryContent } from '../feedback/QueryContent';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { BottomSheet } from '../sheets/BottomSheet';
import { useBackingTrack } from './useBackingTrack';

function TrackSummary({ track }) {
  if (!track) {
    return (
      <EmptyListMessage
        icon="headset-outline"
        title="No backing track yet"
        message="Add an MP3, M4A or WAV file, and play it from the score."
      />
    );
  }
  return (
    <RowGroup isRaised>
      <ListRow
        icon="headset-outline"
        label={track.fileName}
        detail={`${formatDuration(track.durationSeconds)} · ${formatByteCount(track.byteCount)}`}
      />
    </RowGroup>
  );
}

/** Attaches, replaces or removes the backing track of a score. */
export function BackingTrackSheet({ scoreId, onClose }) {
  const storage = useStorage();
  const { documentPicker } = useAdapters();
  const { requestConfirmation, runAction } = useFeedback();
  const attach = useAttachBackingTrack();
  const trackQuery = useBackingTrack(scoreId);
  const { fraction, runTask, cancelTask } = useCancellableTask();

  async function pickAndAttach() {
    const [pickedFile] = await documentPicker.pickFiles();
    if (!pickedFile) return;
    await runTask((reportProgress) => attach({ id: scoreId }, pickedFile, reportProgress));
    await storage.files.deleteUri(pickedFile.uri);
  }

  const chooseFile = () => runAction(pickAndAttach, 'The file could not be opened.');

  async function confirmAndRemove(track) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove the backing track?',
      message: `${track.fileName} will be deleted from Gigstave. The score stays.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => removeBackingTrack(storage, scoreId));
  }

  function renderActions(track) {
    if (fraction !== null) {
      return <ProgressFooter label="Adding the track" fraction={fraction} onCancel={cancelTask} />;
    }
    if (!track) {
      return (
        <ActionButton
          isLarge
          variant="primary"
          icon="folder-open-outline"
          label="Choose audio file"
          onPress={chooseFile}
        />
      );
    }
    return (
      <RowGroup isRaised>
        <ListRow icon="folder-open-outline" label="Replace track" onPress={chooseFile} />
        <ListRow
          icon="trash-outline"
          label="Remove track"
          isDestructive
          onPress={() => confirmAndRemove(track)}
        />
      </RowGroup>
    );
  }

  return (
    <BottomSheet title="Backing track" onClose={onClose}>
      <QueryContent query={trackQuery}>
        {(track) => (
          <>
            <TrackSummary track={track} />
            {renderActions(track)}
          </>
        )}
      </QueryContent>
    </BottomSheet>
  );
}
