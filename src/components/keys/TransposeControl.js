import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import {
  formatKey,
  getSemitonesBetweenKeys,
  isMinorKey,
  transposeKey,
} from '../../lib/chords/keys';
import { IconButton } from '../controls/IconButton';
import { PressableArea } from '../controls/PressableArea';
import { ThemedText } from '../theme/ThemedText';
import { KeyPickerSheet } from './KeyPickerSheet';

const OCTAVE_SEMITONES = 12;

function formatSemitones(semitones) {
  return semitones < 0 ? `−${-semitones}` : `+${semitones}`;
}

function KeyChange({ sourceKey, targetKey, semitones }) {
  const isTransposed = semitones !== 0;
  if (!sourceKey && !isTransposed)
    return (
      <ThemedText variant="label" numberOfLines={1}>
        Transpose
      </ThemedText>
    );
  return (
    <ThemedText variant="rowTitle" isTabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {sourceKey && isTransposed && (
        <ThemedText variant="label" color="secondaryTextColor">
          {`${formatKey(sourceKey)} → `}
        </ThemedText>
      )}
      {targetKey && formatKey(targetKey)}
      {isTransposed && (
        <ThemedText variant="label" color="accentColor">
          {` ${formatSemitones(semitones)}`}
        </ThemedText>
      )}
    </ThemedText>
  );
}

/**
 * Transposes by a semitone with "Transpose down" and "Transpose up", or to any key from the
 * button between them. `onChange` receives -11 to 11: an octave returns to the written key.
 */
export function TransposeControl({ sourceKey, semitones, accidentalPref, onChange, style }) {
  const styles = useStyles(createStyles);
  const [isPickingKey, setIsPickingKey] = useState(false);
  const targetKey = sourceKey && transposeKey(sourceKey, semitones, accidentalPref);

  function transposeBy(step) {
    const nextSemitones = semitones + step;
    onChange(Math.abs(nextSemitones) >= OCTAVE_SEMITONES ? 0 : nextSemitones);
  }

  return (
    <View style={[styles.frame, style]}>
      <IconButton
        icon="remove"
        iconSize={20}
        label="Transpose down"
        onPress={() => transposeBy(-1)}
      />
      <PressableArea
        aria-label={
          targetKey ? `Transpose to a key, now ${formatKey(targetKey)}` : 'Transpose to a key'
        }
        aria-live="polite"
        disabled={!sourceKey}
        onPress={() => setIsPickingKey(true)}
        style={styles.keys}
      >
        <KeyChange sourceKey={sourceKey} targetKey={targetKey} semitones={semitones} />
      </PressableArea>
      <IconButton icon="add" iconSize={20} label="Transpose up" onPress={() => transposeBy(1)} />
      {isPickingKey && (
        <KeyPickerSheet
          title="Transpose to"
          mode={isMinorKey(sourceKey) ? 'minor' : 'major'}
          clearLabel={semitones === 0 ? null : `Back to ${formatKey(sourceKey)}, as written`}
          value={targetKey}
          onChange={(musicKey) =>
            onChange(musicKey ? getSemitonesBetweenKeys(sourceKey, musicKey) : 0)
          }
          onClose={() => setIsPickingKey(false)}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.screenBackground,
      borderColor: colors.dividerColor,
      borderRadius: RADIUS.control,
      borderWidth: SIZE.hairline,
    },
    keys: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: SIZE.touchTarget + SPACE.lg,
      minHeight: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
