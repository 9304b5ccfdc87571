import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../../components/controls/ActionButton';
import { IconButton } from '../../../components/controls/IconButton';
import { PdfPagePreview } from '../../../components/pages/PdfPagePreview';
import { HIDDEN_OPACITY } from '../../../components/pages/PdfTileLayer';
import { ThemedText } from '../../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDatabase } from '../../../contexts/StorageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useBackButton } from '../../../hooks/useBackButton';
import { useIsShortLayout } from '../../../hooks/useIsShortLayout';
import { formatCount } from '../../../lib/text/formatValues';
import { compactCropBoxes } from '../../../lib/viewer/cropBoxes';
import { getFitScale } from '../../../lib/viewer/splitPage';
import { updateScore } from '../../../services/scores';
import { CropFrame, HANDLE_MARGIN } from './CropFrame';
import { CropTools, TOOL_COLUMN_WIDTH } from './CropTools';
import { useCropDraft } from './useCropDraft';

/** Returns the room for the page. It follows from the window, so the PDF view mounts at its size. */
function usePageAreaSize() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortLayout();
  const toolsWidth = isShort ? TOOL_COLUMN_WIDTH + 2 * SPACE.sm : 0;
  const toolsHeight = isShort ? 0 : SIZE.stageControl + 2 * SPACE.sm;
  const barsHeight = SIZE.stageControl + toolsHeight;
  return {
    width: width - insets.left - insets.right - toolsWidth - 2 * HANDLE_MARGIN,
    height: height - insets.top - insets.bottom - barsHeight - 2 * HANDLE_MARGIN,
  };
}

function CropPage({ draft, previewRef, style }) {
  const styles = useStyles(createStyles);
  const { isNightMode } = useSettings().settings;
  const { page } = draft;
  const scale = getFitScale(page.height, usePageAreaSize());
  const size = { width: page.width * scale, height: page.height * scale };

  return (
    <View collapsable={false} style={[styles.pageArea, style]}>
      <View collapsable={false} style={styles.page}>
        <PdfPagePreview ref={previewRef} page={page} width={size.width} isInverted={isNightMode} />
        <CropFrame
          box={draft.box}
          size={size}
          isEditable={draft.searchFraction === null}
          onChange={draft.setBox}
        />
      </View>
      {draft.failedCount > 0 && (
        <ThemedText role="alert" variant="detail" color="warningColor" style={styles.warning}>
          {`No margins were found on ${formatCount(draft.failedCount, 'page')}. Drag the edges there.`}
        </ThemedText>
      )}
    </View>
  );
}

function PageStepper({ draft, pageCount }) {
  const styles = useStyles(createStyles);
  const { pageNumber, stepPage } = draft;
  const isSearching = draft.searchFraction !== null;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={isSearching || pageNumber === 1}
        onPress={() => stepPage(-1)}
      />
      <ThemedText variant="label" isTabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {`Crop ${pageNumber}/${pageCount}`}
      </ThemedText>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        disabled={isSearching || pageNumber === pageCount}
        onPress={() => stepPage(1)}
      />
    </View>
  );
}

/** Covers the viewer and edits the margins of each page of a PDF score. The file is not changed. */
export function CropEditor({ score, startPageIndex, onClose }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const database = useDatabase();
  const isShort = useIsShortLayout();
  const { runAction, requestConfirmation } = useFeedback();
  const previewRef = useRef(null);
  const draft = useCropDraft({ score, startPageIndex, previewRef });
  const [isClosing, setIsClosing] = useState(false);
  const cropBoxes = compactCropBoxes(draft.cropBoxes);

  function close() {
    draft.cancelSearch();
    setIsClosing(true);
    previewRef.current.runWhenSettled(onClose);
  }

  async function saveAndClose() {
    if (await runAction(() => updateScore(database, score.id, { cropBoxes }))) close();
  }

  async function confirmClose() {
    const canClose =
      JSON.stringify(cropBoxes) === JSON.stringify(score.cropBoxes) ||
      (await requestConfirmation({
        title: 'Discard this crop?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep cropping',
        isDestructive: true,
      }));
    if (canClose) close();
  }

  useBackButton(confirmClose);

  const sideInsets = { paddingLeft: insets.left + SPACE.sm, paddingRight: insets.right + SPACE.sm };
  const toolInsets = {
    ...sideInsets,
    paddingTop: SPACE.sm,
    paddingBottom: insets.bottom + SPACE.sm,
  };
  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label="Crop margins"
      aria-modal
      style={[styles.screen, isClosing && styles.closing]}
    >
      <View style={[styles.bar, sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <ActionButton variant="text" label="Cancel" onPress={confirmClose} />
          <PageStepper draft={draft} pageCount={score.pageCount} />
          <ActionButton variant="primary" label="Done" onPress={saveAndClose} />
        </View>
      </View>
      <View collapsable={false} style={[styles.body, isShort && styles.sideBySideBody]}>
        <CropPage
          draft={draft}
          previewRef={previewRef}
          style={isShort && { marginLeft: insets.left, marginBottom: insets.bottom }}
        />
        <View style={[styles.bar, toolInsets, isShort && styles.toolColumn]}>
          <CropTools draft={draft} hasSeveralPages={score.pageCount > 1} isColumn={isShort} />
        </View>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { position: 'absolute', inset: 0, backgroundColor: colors.screenBackground },
    closing: { opacity: HIDDEN_OPACITY, pointerEvents: 'none' },
    bar: { backgroundColor: colors.cardBackground },
    body: { flex: 1 },
    sideBySideBody: { flexDirection: 'row' },
    toolColumn: { paddingLeft: SPACE.sm },
    header: { height: SIZE.stageControl, flexDirection: 'row', alignItems: 'center' },
    stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    pageArea: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    page: { padding: HANDLE_MARGIN },
    warning: {
      position: 'absolute',
      bottom: SPACE.xxl,
      backgroundColor: colors.cardBackground,
      borderRadius: RADIUS.badge,
      padding: SPACE.sm,
      pointerEvents: 'none',
    },
  });
