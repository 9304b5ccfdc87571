import { useEffect, useState } from 'react';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { LoadingPlaceholder } from '../../components/feedback/LoadingPlaceholder';
import { ProgressFooter } from '../../components/feedback/ProgressFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useStorage } from '../../contexts/StorageContext';
import { describeImportError } from '../../lib/import/ImportError';
import { ArchiveResult } from './ArchiveResult';
import { ArchiveReview } from './ArchiveReview';
import { useArchiveImport } from './useArchiveImport';

/** Opens a .gigpack. With `ownsFile`, leaving the screen deletes the temporary `pickedFile`. */
export function ArchiveImportScreen({ navigation, route }) {
  const { pickedFile, ownsFile } = route.params;
  const { files } = useStorage();
  const { plan, result, error, fraction, cancel, addToLibrary } = useArchiveImport(pickedFile);
  const [userChoices, setUserChoices] = useState({ declinedIds: [] });

  useEffect(() => {
    if (!ownsFile) return undefined;
    return () => files.deleteUri(pickedFile.uri).catch(console.warn);
  }, [ownsFile, files, pickedFile]);

  const isBackup = plan?.manifest.kind === 'backup';
  const choices = { restoresSettings: isBackup && plan.isLibraryEmpty, ...userChoices };

  function renderContent() {
    if (result) return <ArchiveResult result={result} />;
    if (error) {
      return (
        <EmptyListMessage
          isError
          title={describeImportError(error, pickedFile.name)}
          message="Your library is as it was."
        >
          <ActionButton label="Go back" onPress={navigation.goBack} />
        </EmptyListMessage>
      );
    }
    if (!plan) return <LoadingPlaceholder label="Checking the file" />;
    return (
      <ArchiveReview
        fileName={pickedFile.name}
        plan={plan}
        choices={choices}
        onChange={setUserChoices}
      />
    );
  }

  function renderFooter() {
    if (fraction !== null) {
      const label = plan ? 'Adding to your library' : 'Checking the file';
      return <ProgressFooter label={label} fraction={fraction} onCancel={cancel} />;
    }
    if (!plan || result || error) return null;
    return (
      <ActionButton
        variant="primary"
        isLarge
        label={isBackup ? 'Restore' : 'Add to library'}
        onPress={() => addToLibrary(choices)}
      />
    );
  }

  return (
    <ScreenLayout footer={renderFooter()}>
      <ScreenHeader title={isBackup ? 'Restore' : 'Import'} isCentered onBack={navigation.goBack} />
      {renderContent()}
    </ScreenLayout>
  );
}
