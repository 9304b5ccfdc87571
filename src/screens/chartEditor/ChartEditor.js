import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useStyles } from '../../contexts/ThemeContext';
import { layoutChartBlocks } from '../../lib/charts/layoutChartBlocks';
import { getSoundingKey } from '../../lib/scores/scoreKeys';
import { ChartDetailsFields } from './ChartDetailsFields';
import { ChartEditorHeader, DetailsToggle, EditorTitle } from './ChartEditorHeader';
import { ChartPreview } from './ChartPreview';
import { ChartViewSheet } from './ChartViewSheet';
import { ChordKeyBar } from './ChordKeyBar';
import { SourceField } from './SourceField';
import { SourceStatus } from './SourceStatus';
import { SyntaxHelpSheet } from './SyntaxHelpSheet';
import { TransposeTools } from './TransposeTools';
import { useChartDraft } from './useChartDraft';
import { useEditorPanes } from './useEditorPanes';
import { useSourceCaret } from './useSourceCaret';

const SOURCE_FONT_SIZES = { phone: 13, tablet: 15 };

/** The editor of one chart: its details and source, beside or under the live page. */
export function ChartEditor({ score, initialTitle, setlistItemId }) {
  const styles = useStyles(createStyles);
  const { instrument, showsNashvilleNumbers, textScale } = useSettings().settings;
  const { draft, changeField, typeInField, history, autosave } = useChartDraft({
    score,
    initialTitle,
    setlistItemId,
  });
  const changeSource = useCallback((source) => typeInField('source', source), [typeInField]);
  const { caret, inputProps, moveCaret, insertKey, focusSource } = useSourceCaret(
    draft.source,
    changeSource,
  );
  const [openSheet, setOpenSheet] = useState(null);
  const panes = useEditorPanes(!score);
  const { isTablet, isLandscape, isCrowded, hasToolsInHeader, hasSaveStatusInHeader } = panes;

  const {
    chart,
    key: sourceKey,
    pages,
  } = useMemo(
    () => layoutChartBlocks(draft, { instrument, showsNashvilleNumbers, textScale }),
    [draft, instrument, showsNashvilleNumbers, textScale],
  );
  const soundingKey = getSoundingKey({ ...draft, inferredKey: sourceKey });

  const tools = (
    <TransposeTools
      sourceKey={sourceKey}
      semitones={draft.transposeSemitones}
      accidentalPref={draft.accidentalPref}
      isInHeader={hasToolsInHeader}
      onChange={changeField}
    />
  );

  const title = isTablet ? (
    <EditorTitle isNew={!score} autosave={hasSaveStatusInHeader ? autosave : null} />
  ) : (
    <DetailsToggle
      draft={draft}
      soundingKey={soundingKey}
      isExpanded={panes.showsDetails}
      onPress={panes.toggleDetails}
    />
  );

  return (
    <ScreenLayout edges={['bottom']}>
      <ChartEditorHeader
        title={title}
        tools={hasToolsInHeader && tools}
        history={history}
        isCompact={!hasToolsInHeader}
        canHideKeyboard={panes.canHideKeyboard}
        onShowViewOptions={() => setOpenSheet('view')}
      />
      <View
        style={[styles.body, isLandscape && styles.landscapeBody]}
        onLayout={panes.onBodyLayout}
      >
        {panes.showsPreview && (
          <ChartPreview
            pages={pages}
            caret={caret}
            onSelectOffset={moveCaret}
            style={[
              styles.preview,
              isCrowded && styles.crowdedPreview,
              isLandscape && styles.landscapePreview,
              isLandscape && isCrowded && styles.crowdedLandscapePreview,
            ]}
          />
        )}
        <View
          style={[
            styles.editingPane,
            !isLandscape && panes.hasToolsInBody && styles.paneWithTools,
            isCrowded && styles.crowdedPane,
          ]}
        >
          {panes.showsDetails && (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.details}>
              <ChartDetailsFields
                title={draft.title}
                composer={draft.composer}
                styleLabel={draft.styleLabel}
                tempoBpm={draft.tempoBpm}
                timeSig={draft.timeSig}
                transposeSemitones={draft.transposeSemitones}
                soundingKey={soundingKey}
                isWide={isTablet}
                onChange={changeField}
                onType={typeInField}
                onSubmitTitle={focusSource}
              />
            </ScrollView>
          )}
          {panes.hasToolsInBody && tools}
          <View style={[styles.sourceCard, panes.isSourceFocused && styles.focusedCard]}>
            <SourceField
              source={draft.source}
              fontSize={SOURCE_FONT_SIZES[isTablet ? 'tablet' : 'phone']}
              {...inputProps}
              onFocus={panes.onSourceFocus}
              onBlur={panes.onSourceBlur}
            />
            {(panes.showsStatus || autosave.status === 'failed') && (
              <SourceStatus
                chart={chart}
                autosave={hasSaveStatusInHeader ? null : autosave}
                onJump={moveCaret}
                onShowHelp={() => setOpenSheet('help')}
              />
            )}
          </View>
        </View>
      </View>
      {panes.showsKeys && <ChordKeyBar isOneRow={isLandscape} onPressKey={insertKey} />}
      {openSheet === 'help' && <SyntaxHelpSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'view' && (
        <ChartViewSheet
          capoFret={draft.capoFret}
          soundingKey={soundingKey}
          onChangeCapo={(fret) => changeField('capoFret', fret)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenLayout>
  );
}

const PANE_PADDING = SPACE.sm + SPACE.xs;

const createStyles = (colors) =>
  StyleSheet.create({
    body: { flex: 1 },
    landscapeBody: { flexDirection: 'row-reverse' },
    preview: { flex: 0.9 },
    crowdedPreview: { flex: 0.7 },
    landscapePreview: {
      flex: 1.05,
      margin: PANE_PADDING,
      marginLeft: 0,
      borderRadius: RADIUS.control,
    },
    crowdedLandscapePreview: { marginVertical: SPACE.xs },
    editingPane: { flex: 1, gap: SPACE.sm, padding: PANE_PADDING },
    // On a small phone the transpose tools take two rows, and the page gives up the height.
    paneWithTools: { minHeight: 270 },
    crowdedPane: { paddingVertical: SPACE.xs },
    details: { flexGrow: 0 },
    sourceCard: {
      flex: 1,
      minHeight: SIZE.touchTarget,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      overflow: 'hidden',
    },
    focusedCard: { borderColor: colors.accentColor },
  });
