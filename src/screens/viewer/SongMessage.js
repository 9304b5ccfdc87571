import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { LoadingPlaceholder } from '../../components/feedback/LoadingPlaceholder';
import { ThemedText } from '../../components/theme/ThemedText';
import { FONTS } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { formatKey } from '../../lib/chords/keys';
import { describeImportError } from '../../lib/import/ImportError';
import { formatCount } from '../../lib/text/formatValues';
import { getSongKey } from '../../lib/viewer/songs';
import { reattachFile } from '../../services/files/reattachFile';
import { StageMessage } from './StageMessage';

function TitleCard({ song, onLinkScore, onCreateChart }) {
  const musicKey = getSongKey(song);
  if (!song.item) {
    return (
      <StageMessage
        icon="alert-circle-outline"
        title="This score is no longer in your library"
        message="Go back to choose another."
      />
    );
  }
  return (
    <StageMessage
      isTitleCard
      title={song.title}
      details={
        musicKey && (
          <ThemedText color="accentColor" style={styles.key}>
            {formatKey(musicKey)}
          </ThemedText>
        )
      }
      message="There is no chart for this song yet."
    >
      <ActionButton icon="link" label="Link to a score" focusable={false} onPress={onLinkScore} />
      <ActionButton icon="chart" label="Make a chart" focusable={false} onPress={onCreateChart} />
    </StageMessage>
  );
}

function MissingFileMessage({ score }) {
  const storage = useStorage();
  const { documentPicker } = useAdapters();
  const { showMessage, runAction } = useFeedback();

  async function reattachPickedFile() {
    const [pickedFile] = await documentPicker.pickFiles();
    if (!pickedFile) return;
    try {
      if (!(await reattachFile(storage, score.id, pickedFile))) {
        const pages = formatCount(score.pageSizes.length, 'page');
        showMessage({
          text: `${pickedFile.name} is too short. The missing file had ${pages}.`,
          isError: true,
        });
      }
    } catch (error) {
      showMessage({ text: describeImportError(error, pickedFile.name), isError: true });
    } finally {
      await storage.files.deleteUri(pickedFile.uri);
    }
  }

  return (
    <StageMessage
      icon="document-outline"
      title="The file of this score is missing"
      message="Your markings are safe. Choose the PDF again and they return to their pages."
    >
      <ActionButton
        variant="primary"
        label="Re-attach PDF"
        focusable={false}
        onPress={() => runAction(reattachPickedFile, 'The file could not be opened.')}
      />
    </StageMessage>
  );
}

function LoadFailureMessage() {
  const queryClient = useQueryClient();
  return (
    <StageMessage
      icon="alert-circle-outline"
      title="This song could not be opened"
      message="Nothing in your library has been changed."
    >
      <ActionButton
        label="Try again"
        focusable={false}
        onPress={() => queryClient.invalidateQueries()}
      />
    </StageMessage>
  );
}

/** Shows what stands in for the pages of a song that is not ready, and otherwise nothing. */
export function SongMessage({ song, onLinkScore, onCreateChart }) {
  switch (song.status) {
    case 'placeholder':
      return <TitleCard song={song} onLinkScore={onLinkScore} onCreateChart={onCreateChart} />;
    case 'missingFile':
      return <MissingFileMessage score={song.score} />;
    case 'failed':
      return <LoadFailureMessage />;
    case 'loading':
      return (
        <View style={styles.loading}>
          <LoadingPlaceholder />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  key: { fontFamily: FONTS.chord, fontSize: 56, lineHeight: 64 },
  loading: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
