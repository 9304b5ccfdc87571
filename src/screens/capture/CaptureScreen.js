import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { CameraDeniedNotice } from '../../components/feedback/CameraDeniedNotice';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { LoadingPlaceholder } from '../../components/feedback/LoadingPlaceholder';
import { ProgressFooter } from '../../components/feedback/ProgressFooter';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { TextPromptSheet } from '../../components/sheets/TextPromptSheet';
import { ThemedText } from '../../components/theme/ThemedText';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { SIZE, SPACE } from '../../constants/theme';
import { useCapturePages } from '../../hooks/useCapturePages';
import { formatCount } from '../../lib/text/formatValues';
import { PageEditor } from './PageEditor';
import { PageStrip } from './PageStrip';
import { PageTools } from './PageTools';
import { useCaptureDraft } from './useCaptureDraft';
import { useCaptureSave } from './useCaptureSave';

const SIDE_PANEL_WIDTH = 380;

function NoPagesMessage({ draft }) {
  return (
    <EmptyListMessage
      icon="camera-outline"
      title="No pages yet"
      message="Lay the chart flat in good light and take one photo for each page."
    >
      <ActionButton
        variant="primary"
        icon="camera-outline"
        label="Take a page"
        onPress={draft.takePhoto}
      />
      <ActionButton icon="images-outline" label="Add from photos" onPress={draft.pickPhotos} />
    </EmptyListMessage>
  );
}

function DraftEditor({ draft, onSave }) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.editor, isLandscape && styles.landscapeEditor]}>
      <PageEditor key={draft.page.id} page={draft.page} onCrop={draft.crop} />
      <ScrollView
        style={isLandscape ? styles.sidePanel : styles.bottomPanel}
        contentContainerStyle={styles.controls}
      >
        <ThemedText variant="detail" color="secondaryTextColor" style={styles.hint}>
          {draft.isAdding ? 'Adding pages…' : 'Drag the corners to the edges of the music.'}
        </ThemedText>
        <PageTools draft={draft} />
        <PageStrip
          pages={draft.pages}
          selectedIndex={draft.pageIndex}
          isAdding={draft.isAdding}
          onSelect={draft.selectPage}
          onTakePhoto={draft.takePhoto}
          onPickPhotos={draft.pickPhotos}
        />
        <ActionButton
          variant="primary"
          isLarge
          label={`Save ${formatCount(draft.pages.length, 'page')}`}
          disabled={draft.isAdding}
          onPress={onSave}
        />
      </ScrollView>
    </View>
  );
}

export function CaptureScreen({ navigation, route }) {
  const pagesQuery = useCapturePages();
  const draft = useCaptureDraft(pagesQuery.data ?? [], route.params?.pageId);
  const { fraction, saveScore, cancel } = useCaptureSave();
  const [isNaming, setIsNaming] = useState(false);
  const [title, setTitle] = useState(route.params?.title);
  const isSaving = fraction !== null;

  async function discardDraft() {
    if (await draft.discard()) navigation.goBack();
  }

  // Not awaited: the sheet closes at once, and the screen shows the progress.
  function startSave(newTitle) {
    setTitle(newTitle);
    saveScore(newTitle);
  }

  function renderDraft() {
    if (isSaving) return <LoadingPlaceholder label="Saving" />;
    if (!draft.page) return <NoPagesMessage draft={draft} />;
    return <DraftEditor draft={draft} onSave={() => setIsNaming(true)} />;
  }

  return (
    <ScreenLayout
      footer={
        isSaving && <ProgressFooter label="Saving pages" fraction={fraction} onCancel={cancel} />
      }
    >
      <ScreenHeader title="Pages" onBack={() => navigation.goBack()}>
        {draft.page && !isSaving && (
          <ActionButton variant="text" label="Discard" onPress={discardDraft} />
        )}
      </ScreenHeader>
      {draft.isCameraDenied && <CameraDeniedNotice style={styles.notice} />}
      <QueryContent query={pagesQuery}>{renderDraft}</QueryContent>
      {isNaming && (
        <TextPromptSheet
          title="Name this score"
          label="Title"
          initialValue={title}
          maxLength={MAX_TITLE_LENGTH}
          submitLabel="Save score"
          onSubmit={startSave}
          onClose={() => setIsNaming(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACE.md },
  editor: { flex: 1 },
  landscapeEditor: { flexDirection: 'row' },
  bottomPanel: {
    flexGrow: 0,
    maxHeight: '60%',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.formWidth,
  },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  controls: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm + SPACE.xs,
  },
  hint: { textAlign: 'center' },
});
