import { useEffect, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { CameraDeniedNotice } from '../../components/feedback/CameraDeniedNotice';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ROUTES } from '../../constants/routes';
import { SPACE } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useCapturePages } from '../../hooks/useCapturePages';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { formatCount } from '../../lib/text/formatValues';
import { ImportFooter } from './ImportFooter';
import { ImportResultCard } from './ImportResultCard';
import { ImportSheets } from './ImportSheets';
import { ImportSources } from './ImportSources';
import { SupportedFormats } from './SupportedFormats';
import { useEntryActions } from './useEntryActions';
import { useImportQueue } from './useImportQueue';
import { useTrackImport } from './useTrackImport';

const SOURCE_PANE_WIDTH = 380;

function NoResultsMessage() {
  return (
    <EmptyListMessage
      icon="download-outline"
      title="Bring your music"
      message="Each file you choose shows up here. Everything is copied into Gigstave and stays on this device."
    />
  );
}

export function ImportScreen({ navigation, route }) {
  const { documentPicker } = useAdapters();
  const { runAction } = useFeedback();
  const [sheet, setSheet] = useState(null);
  const importQueue = useImportQueue();
  const actions = useEntryActions(importQueue.queue, setSheet);
  const trackImport = useTrackImport(actions.finishStep);
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const photoCapture = usePhotoCapture();
  const draftPageCount = useCapturePages().data?.length ?? 0;
  const { entries } = importQueue;
  const { pickedFiles, finishedStep } = route.params ?? {};

  useEffect(() => {
    if (pickedFiles) actions.importFiles(pickedFiles);
  }, [actions, pickedFiles]);

  useEffect(() => {
    if (finishedStep) actions.finishStep(finishedStep);
  }, [actions, finishedStep]);

  function chooseFiles() {
    // On a phone, the notice would push the results out of view.
    photoCapture.dismissCameraNotice();
    const importChosenFiles = async () =>
      actions.importFiles(await documentPicker.pickFiles({ isMultiple: true }));
    runAction(
      importChosenFiles,
      'Those files could not be opened. Check that they are downloaded.',
    );
  }

  async function openCaptureAfter(addPages) {
    const pageId = await addPages();
    if (pageId) navigation.navigate(ROUTES.capture, { pageId });
  }

  const cameraNotice = photoCapture.isCameraDenied ? <CameraDeniedNotice /> : null;
  // Under the sources of a short window, the notice's button would be out of view.
  const resultPaneNotice = isWide && isShort ? cameraNotice : null;
  const wideEmptyMessage = resultPaneNotice ? null : NoResultsMessage;

  const sources = (
    <View style={styles.sources}>
      <ImportSources
        isAddingPhotos={photoCapture.isAdding}
        onChooseFiles={chooseFiles}
        onTakePhoto={() => openCaptureAfter(photoCapture.takePhoto)}
        onPickPhotos={() => openCaptureAfter(photoCapture.pickPhotos)}
        onPasteLink={() => setSheet({ name: 'link' })}
      />
      {!resultPaneNotice && cameraNotice}
      {draftPageCount > 0 && (
        <RowGroup>
          <ListRow
            icon="crop-outline"
            label="Finish your photo score"
            detail={`${formatCount(draftPageCount, 'page')} waiting to be saved`}
            hasChevron
            onPress={() => navigation.navigate(ROUTES.capture)}
          />
        </RowGroup>
      )}
    </View>
  );

  return (
    <ScreenLayout
      footer={
        entries.length > 0 && (
          <ImportFooter
            importQueue={importQueue}
            trackImport={trackImport}
            onAddChart={actions.addChart}
          />
        )
      }
    >
      <ScreenHeader title="Import" onBack={() => navigation.goBack()} />
      <View style={styles.panes}>
        {isWide && (
          <ScrollView style={styles.sourcePane} contentContainerStyle={styles.content}>
            {sources}
            <SupportedFormats />
          </ScrollView>
        )}
        <FlatList
          data={entries}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <ImportResultCard entry={item} actions={actions} isWide={isWide && !isShort} />
          )}
          ListHeaderComponent={isWide ? resultPaneNotice : sources}
          ListEmptyComponent={isWide ? wideEmptyMessage : SupportedFormats}
          style={styles.resultPane}
          contentContainerStyle={styles.content}
        />
      </View>
      <ImportSheets
        sheet={sheet}
        actions={actions}
        onAttachTrack={trackImport.attachTrack}
        onClose={() => setSheet(null)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sourcePane: { flexGrow: 0, width: SOURCE_PANE_WIDTH },
  resultPane: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md, paddingTop: SPACE.sm },
  sources: { gap: SPACE.md, paddingBottom: SPACE.sm },
});
