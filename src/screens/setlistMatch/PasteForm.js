import { StyleSheet, TextInput, View } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { MAX_FONT_SCALE, ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE, TEXT_STYLES } from '../../constants/theme';
import { useColors, useStyles } from '../../contexts/ThemeContext';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { MatchLayout } from './MatchLayout';

const EXAMPLE_TEXT =
  'Set 1\n1. After You’ve Gone (Bb)\n2. Avalon - Maya sings\n3. Careless Love, capo 3';
const HINT = 'From a chat, your notes or a spreadsheet. Keys, capos and singers are kept.';

/** The editable list. `pastedText` comes from `usePastedText`. */
export function PasteForm({ pastedText, onSubmit, onBack }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const { text, error, setText, appendClipboard } = pastedText;
  const isShort = useIsShortLayout();
  // Once there is text, the keyboard may be open and the field needs the height.
  const message = error ?? (text === '' ? HINT : null);

  const editButtons = (
    <>
      {text !== '' && <ActionButton variant="text" label="Clear" onPress={() => setText('')} />}
      <ActionButton
        variant="text"
        icon="clipboard-outline"
        label="Paste"
        onPress={appendClipboard}
      />
    </>
  );

  return (
    <MatchLayout
      title="Paste a list"
      mainAction={{ label: 'Find the songs', disabled: text.trim() === '', onPress: onSubmit }}
      secondaryButtons={isShort && editButtons}
      onBack={onBack}
    >
      <View style={styles.content}>
        {!isShort && (
          <View style={styles.toolbar}>
            <ThemedText
              variant="sectionLabel"
              color="tertiaryTextColor"
              aria-hidden
              style={styles.label}
            >
              One song a line
            </ThemedText>
            {editButtons}
          </View>
        )}
        <TextInput
          aria-label="Song list"
          multiline
          autoCorrect={false}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={EXAMPLE_TEXT}
          placeholderTextColor={colors.tertiaryTextColor}
          selectionColor={colors.accentColor}
          value={text}
          onChangeText={setText}
          style={[styles.input, error && styles.invalidInput]}
        />
        {message && (
          <ThemedText
            role={error ? 'alert' : undefined}
            variant="detail"
            color={error ? 'errorColor' : 'secondaryTextColor'}
          >
            {message}
          </ThemedText>
        )}
      </View>
    </MatchLayout>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: {
      flex: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: SIZE.formWidth,
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
    },
    toolbar: { flexDirection: 'row', alignItems: 'center' },
    label: { flex: 1, marginLeft: SPACE.xs },
    input: {
      ...TEXT_STYLES.body,
      flex: 1,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.card,
      borderWidth: SIZE.hairline,
      color: colors.primaryTextColor,
      outlineStyle: 'solid',
      outlineWidth: 0,
      padding: SPACE.md,
      textAlignVertical: 'top',
    },
    invalidInput: { borderColor: colors.errorColor },
  });
