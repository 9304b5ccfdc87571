import { useNavigation } from '@react-navigation/native';

import { ProgressFooter } from '../../components/feedback/ProgressFooter';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ThemedText } from '../../components/theme/ThemedText';
import { ROUTES } from '../../constants/routes';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSettings } from '../../contexts/SettingsContext';
import { formatDate } from '../../lib/text/formatValues';
import { useBackup } from './useBackup';

export function BackupGroup() {
  const navigation = useNavigation();
  const { documentPicker } = useAdapters();
  const { runAction } = useFeedback();
  const { lastBackupAt } = useSettings().settings;
  const { fraction, startBackup, cancelBackup } = useBackup();

  async function pickBackup() {
    const [pickedFile] = await documentPicker.pickFiles();
    if (!pickedFile) return;
    navigation.navigate(ROUTES.archiveImport, {
      pickedFile,
      ownsFile: true,
      expectsBackup: true,
    });
  }

  return (
    <>
      <RowGroup title="Backup">
        <ListRow
          label="Back up to a file"
          detail={lastBackupAt ? `Last backup ${formatDate(lastBackupAt)}` : 'No backup yet'}
          hasChevron
          onPress={startBackup}
        />
        <ListRow
          label="Restore from a file"
          hasChevron
          onPress={() => runAction(pickBackup, 'That file could not be opened. Try again.')}
        />
      </RowGroup>
      {fraction !== null && (
        <BottomSheet title="Backing up" onClose={cancelBackup}>
          <ThemedText color="secondaryTextColor">
            Scores, markings, tracks, setlists and settings go into one file. Next you choose where
            to keep it.
          </ThemedText>
          <ProgressFooter
            label="Packing your library"
            fraction={fraction}
            onCancel={cancelBackup}
          />
        </BottomSheet>
      )}
    </>
  );
}
