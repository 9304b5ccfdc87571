import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/controls/ActionButton';
import { LabeledField } from '../../../components/controls/LabeledField';
import { PressableArea } from '../../../components/controls/PressableArea';
import { ShapeCanvas } from '../../../components/pages/ShapeCanvas';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useColors, useStyles } from '../../../contexts/ThemeContext';
import { useIsShortLayout } from '../../../hooks/useIsShortLayout';
import {
  createCueSymbolShapes,
  CUE_SYMBOLS,
  measureCueSymbol,
} from '../../../lib/annotations/cueSymbols';

const MAX_TEXT_LENGTH = 60;
const SYMBOL_BOX = { x: -24, y: -24, width: 48, height: 48 };
const SYMBOL_EM = 38;
const MAX_SYMBOL_SIDE = 31;

function SymbolButton({ symbol, isSelected, onPress }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const isShort = useIsShortLayout();
  const color = isSelected ? 'onAccentColor' : 'primaryTextColor';
  const { width, height } = measureCueSymbol(symbol);
  const size = Math.min(SYMBOL_EM, MAX_SYMBOL_SIDE / Math.max(width, height));
  return (
    <PressableArea
      role="radio"
      aria-label={symbol.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.symbol,
        isShort && styles.shortLayoutSymbol,
        isSelected && styles.selectedSymbol,
      ]}
    >
      <ShapeCanvas
        shapes={createCueSymbolShapes(symbol, { x: 0, y: 0, size, color })}
        viewBox={SYMBOL_BOX}
        width={SYMBOL_BOX.width}
        height={SYMBOL_BOX.height}
        colors={colors}
      />
    </PressableArea>
  );
}

function CueForm({ cue, onTextChange, onSubmit, onDelete }) {
  const styles = useStyles(createStyles);
  const [text, setText] = useState(cue?.text ?? '');
  const [cueSymbol, setCueSymbol] = useState(cue ? cue.cueSymbol : CUE_SYMBOLS[0].id);
  const canSubmit = text.trim() !== '' || cueSymbol !== null;

  function changeText(newText) {
    setText(newText);
    onTextChange(newText);
  }

  function submitCue() {
    if (canSubmit) onSubmit({ text: text.trim() || null, cueSymbol });
  }

  return (
    <>
      <LabeledField
        label="Text"
        placeholder="Leave empty for the symbol alone"
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCue}
      />
      <View role="radiogroup" aria-label="Symbol" style={styles.symbols}>
        {CUE_SYMBOLS.map((symbol) => (
          <SymbolButton
            key={symbol.id}
            symbol={symbol}
            isSelected={symbol.id === cueSymbol}
            onPress={() => setCueSymbol(symbol.id === cueSymbol ? null : symbol.id)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        {cue && (
          <ActionButton
            variant="danger"
            isLarge
            icon="trash-outline"
            label="Delete cue"
            onPress={onDelete}
          />
        )}
        <ActionButton
          variant="primary"
          isLarge
          label={cue ? 'Save' : 'Add cue'}
          disabled={!canSubmit}
          onPress={submitCue}
          style={styles.submitButton}
        />
      </View>
    </>
  );
}

/** Adds the cue of `markup.cueDraft`, or edits or deletes it when it exists. */
export function CueSheet({ markup }) {
  const { requestConfirmation } = useFeedback();
  const { cue, composedPage, position } = markup.cueDraft;
  const savedText = cue?.text ?? '';
  const typedTextRef = useRef(savedText);

  function submitCue(content) {
    const { color, width } = markup.toolStyle;
    if (cue) markup.updateCue(cue.id, content);
    else markup.addCue(composedPage, { ...content, position, color, width });
    markup.endTask();
  }

  function deleteCue() {
    markup.eraseAnnotations([cue]);
    markup.endTask();
  }

  async function closeSheet() {
    const canClose =
      typedTextRef.current.trim() === savedText ||
      (await requestConfirmation({
        title: 'Discard what you typed?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) markup.endTask();
  }

  return (
    <BottomSheet title={cue ? 'Edit cue' : 'New cue'} onClose={closeSheet}>
      <CueForm
        cue={cue}
        onTextChange={(text) => {
          typedTextRef.current = text;
        }}
        onSubmit={submitCue}
        onDelete={deleteCue}
      />
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    symbols: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
    // Six in a row at any sheet width.
    symbol: {
      flexGrow: 1,
      flexBasis: '14%',
      alignItems: 'center',
      backgroundColor: colors.raisedBackground,
      borderRadius: RADIUS.control,
    },
    // Twelve in a row leave room for the buttons on a phone in landscape.
    shortLayoutSymbol: { flexBasis: '7.5%', minWidth: SIZE.touchTarget },
    selectedSymbol: { backgroundColor: colors.accentBackground },
    buttons: { flexDirection: 'row', gap: SPACE.sm },
    submitButton: { flex: 1 },
  });
