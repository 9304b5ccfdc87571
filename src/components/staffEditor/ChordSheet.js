import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { formatAccidentals } from '../../lib/chords/notes';
import { listChordSuggestions, readChordInput } from '../../lib/manuscripts/chordInput';
import { setChordSymbol } from '../../lib/manuscripts/editNotes';
import { describeSelection } from '../../lib/manuscripts/selection';
import { ActionButton } from '../controls/ActionButton';
import { LabeledField } from '../controls/LabeledField';
import { PressableArea } from '../controls/PressableArea';
import { BottomSheet } from '../sheets/BottomSheet';
import { createKeyFaceStyle } from '../theme/sharedStyles';
import { ThemedText } from '../theme/ThemedText';

const MAX_SYMBOL_LENGTH = 24;

function ChordForm({ editor, onSubmit }) {
  const styles = useStyles(createStyles);
  const { manuscript, selection, note } = editor;
  const [text, setText] = useState(note.chordSymbol ?? '');
  const [error, setError] = useState(null);

  function submitText() {
    const chordSymbol = readChordInput(text);
    if (chordSymbol === null) setError('That is not a chord. Try one like Am7, Bb or D/F#.');
    else onSubmit(chordSymbol);
  }

  return (
    <>
      <LabeledField
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        label="Chord"
        placeholder={`Above ${describeSelection(manuscript, selection)}`}
        maxLength={MAX_SYMBOL_LENGTH}
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitText}
      />
      <View style={styles.suggestions}>
        {listChordSuggestions(manuscript).map((symbol) => (
          <PressableArea key={symbol} onPress={() => onSubmit(symbol)} style={styles.suggestion}>
            <ThemedText maxFontSizeMultiplier={1.2} style={styles.symbol}>
              {formatAccidentals(symbol)}
            </ThemedText>
          </PressableArea>
        ))}
      </View>
      <ActionButton variant="primary" isLarge label="Set chord" onPress={submitText} />
      {Boolean(note.chordSymbol) && (
        <ActionButton variant="danger" label="Remove chord" onPress={() => onSubmit('')} />
      )}
    </>
  );
}

/** Sets the chord symbol above the selected note. */
export function ChordSheet({ editor, onClose }) {
  function applyChord(chordSymbol) {
    editor.commit(setChordSymbol(editor.manuscript, editor.selection, chordSymbol));
    onClose();
  }

  return (
    <BottomSheet title="Chord symbol" onClose={onClose}>
      <ChordForm editor={editor} onSubmit={applyChord} />
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
    suggestion: {
      flexGrow: 1,
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      ...createKeyFaceStyle(colors),
      paddingHorizontal: SPACE.xs,
    },
    symbol: { fontFamily: FONTS.chord, fontSize: 22, lineHeight: 28 },
  });
