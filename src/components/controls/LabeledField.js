import { useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { FONTS, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useColors, useStyles } from '../../contexts/ThemeContext';
import { Icon } from '../theme/Icon';
import { MAX_FONT_SCALE, ThemedText } from '../theme/ThemedText';
import { PressableArea } from './PressableArea';

function FieldLabel({ label }) {
  return (
    <ThemedText variant="sectionLabel" color="tertiaryTextColor" numberOfLines={1} aria-hidden>
      {label}
    </ThemedText>
  );
}

/** A text field with its label inside the frame and its `error` below. */
export function LabeledField({ label, error, style, inputStyle, onBlur, ...inputProps }) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}
      >
        <FieldLabel label={label} />
        <TextInput
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.tertiaryTextColor}
          selectionColor={colors.accentColor}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
      </Pressable>
      {Boolean(error) && (
        <ThemedText role="alert" variant="detail" color="errorColor" style={styles.error}>
          {error}
        </ThemedText>
      )}
    </View>
  );
}

/** A button that looks like a `LabeledField` and opens a picker. Its name is "<label>: <value>". */
export function PickerField({ label, value, placeholder = 'None', onPress, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={style}>
      <PressableArea
        aria-label={`${label}: ${value || placeholder}`}
        onPress={onPress}
        style={styles.frame}
      >
        <FieldLabel label={label} />
        <View style={styles.pickerValueRow}>
          <ThemedText
            variant="label"
            color={value ? 'primaryTextColor' : 'tertiaryTextColor'}
            numberOfLines={1}
            style={styles.pickerValue}
          >
            {value || placeholder}
          </ThemedText>
          <Icon name="chevron-down" size={15} color="tertiaryTextColor" />
        </View>
      </PressableArea>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      backgroundColor: colors.raisedBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
      paddingHorizontal: SPACE.sm + SPACE.xs,
      paddingVertical: 7,
    },
    focusedFrame: { borderColor: colors.accentColor },
    invalidFrame: { borderColor: colors.errorColor },
    input: {
      minHeight: 24,
      color: colors.primaryTextColor,
      fontFamily: FONTS.semiBold,
      fontSize: 15,
      outlineWidth: 0,
      outlineStyle: 'solid',
      padding: 0,
    },
    multilineInput: {
      minHeight: 72,
      fontFamily: FONTS.regular,
      lineHeight: 22,
      textAlignVertical: 'top',
    },
    error: { marginLeft: SPACE.xs, marginTop: SPACE.xs },
    pickerValueRow: { flexDirection: 'row', alignItems: 'center', minHeight: 24 },
    pickerValue: { flex: 1 },
  });
