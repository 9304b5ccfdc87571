import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { LoadingPlaceholder } from '../../components/feedback/LoadingPlaceholder';
import { ProgressFooter } from '../../components/feedback/ProgressFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { SPACE } from '../../constants/theme';
import { useStorage } from '../../contexts/StorageContext';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { describeImportError } from '../../lib/import/ImportError';
import { ArchiveResult } from './ArchiveResult';
import { ArchiveReview } from './ArchiveReview';
import { useArchiveImport } from './useArchiveImport';

/**
 * Opens a .gigpack. With `ownsFile`, leaving the screen deletes the temporary `pickedFile`.
 * `expectsBackup` selects the title while the file's kind is unknown.
 */
export function ArchiveImportScreen({ navigation, route }) {
  const { pickedFile, ownsFile, expectsBackup = false } = route.params;
  const { files } = useStorage();
  const isShort = useIsShortLayout();
  const { plan, result, error, fraction, cancel, addToLibrary } = useArchiveImport(pickedFile);
  const [userChoices, setUserChoices] = useState({ declinedIds: [] });

  useEffect(() => {
    if (!ownsFile) return undefined;
    return () => files.deleteUri(pickedFile.uri).catch(console.warn);
  }, [ownsFile, files, pickedFile]);

  const isBackup = plan ? plan.manifest.kind === 'backup' : expectsBackup;
  const choices = { restoresSettings: isBackup && plan?.isLibraryEmpty, ...userChoices };

  const isReviewing = Boolean(plan) && !result && !error && fraction === null;
  const addButton = isReviewing && (
    <ActionButton
      variant="primary"
      isLarge={!isShort}
      label={isBackup ? 'Restore' : 'Add to library'}
      onPress={() => addToLibrary(choices)}
      style={isShort && styles.headerButton}
    />
  );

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
    return isShort ? null : addButton;
  }

  return (
    <ScreenLayout footer={renderFooter()}>
      <ScreenHeader title={isBackup ? 'Restore' : 'Import'} isCentered onBack={navigation.goBack}>
        {isShort && addButton}
      </ScreenHeader>
      {renderContent()}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  headerButton: { marginRight: SPACE.sm },
});
