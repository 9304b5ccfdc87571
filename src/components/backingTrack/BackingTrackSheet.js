import { useState } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { useAttachBackingTrack } from '../../hooks/useAttachBackingTrack';
import { formatByteCount, formatDuration } from '../../lib/text/formatValues';
import { removeBackingTrack } from '../../services/backingTracks';
import { ActionButton } from '../ActionButton';
import { BottomSheet } from '../BottomSheet';
import { EmptyListMessage } from '../EmptyListMessage';
import { ListRow } from '../ListRow';
import { QueryContent } from '../QueryContent';
import { RowGroup } from '../RowGroup';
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
  const [isAttaching, setIsAttaching] = useState(false);

  async function pickAndAttach() {
    const [pickedFile] = await documentPicker.pickFiles();
    if (!pickedFile) return;
    setIsAttaching(true);
    await attach({ id: scoreId }, pickedFile);
    setIsAttaching(false);
    await storage.files.deleteUri(pickedFile.uri);
  }

  async function confirmAndRemove(track) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove the backing track?',
      message: `${track.fileName} will be deleted from Gigstave. The score stays.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => removeBackingTrack(storage, scoreId));
  }

  function renderContent(track) {
    const pickLabel = track ? 'Replace track' : 'Choose audio file';
    return (
      <>
        <TrackSummary track={track} />
        <ActionButton
          isLarge
          variant={track ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          label={isAttaching ? 'Adding the track…' : pickLabel}
          disabled={isAttaching}
          onPress={() => runAction(pickAndAttach, 'The file could not be opened.')}
        />
        {track && (
          <ActionButton
            isLarge
            variant="danger"
            icon="trash-outline"
            label="Remove track"
            disabled={isAttaching}
            onPress={() => confirmAndRemove(track)}
          />
        )}
      </>
    );
  }

  return (
    <BottomSheet title="Backing track" onClose={onClose}>
      <QueryContent query={trackQuery}>{renderContent}</QueryContent>
    </BottomSheet>
  );
}
