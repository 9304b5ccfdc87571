import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import {
  formatKey,
  getSemitonesBetweenKeys,
  isMinorKey,
  stepSemitones,
  transposeKey,
} from '../../lib/chords/keys';
import { PressableArea } from '../controls/PressableArea';
import { StepperFrame } from '../controls/StepperFrame';
import { ThemedText } from '../theme/ThemedText';
import { KeyPickerSheet } from './KeyPickerSheet';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function formatSemitones(semitones) {
  return semitones < 0 ? `−${-semitones}` : `+${semitones}`;
}

function KeyChange({ sourceKey, targetKey, semitones }) {
  const isTransposed = semitones !== 0;
  if (!sourceKey && !isTransposed) {
    return (
      <ThemedText variant="label" {...TEXT_PROPS}>
        Transpose
      </ThemedText>
    );
  }
  return (
    <ThemedText variant="rowTitle" isTabular {...TEXT_PROPS}>
      {sourceKey && isTransposed && (
        <ThemedText variant="label" color="secondaryTextColor" {...TEXT_PROPS}>
          {`${formatKey(sourceKey)} → `}
        </ThemedText>
      )}
      {targetKey && formatKey(targetKey)}
      {isTransposed && (
        <ThemedText variant="label" color="accentColor" {...TEXT_PROPS}>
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
  const [isPickingKey, setIsPickingKey] = useState(false);
  const targetKey = sourceKey && transposeKey(sourceKey, semitones, accidentalPref);

  const transposeBy = (step) => onChange(stepSemitones(semitones, step));

  return (
    <StepperFrame
      minusProps={{ label: 'Transpose down', onPress: () => transposeBy(-1) }}
      plusProps={{ label: 'Transpose up', onPress: () => transposeBy(1) }}
      style={style}
    >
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
    </StepperFrame>
  );
}

const styles = StyleSheet.create({
  keys: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touchTarget + SPACE.lg,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
