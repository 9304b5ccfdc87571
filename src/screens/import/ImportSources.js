import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { Icon } from '../../components/theme/Icon';
import { ThemedText } from '../../components/theme/ThemedText';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

function SourceTile({ icon, label, onPress, disabled }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea aria-label={label} disabled={disabled} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} color="accentColor" />
      <ThemedText variant="label" style={styles.tileLabel}>
        {label}
      </ThemedText>
    </PressableArea>
  );
}

/** The four ways to bring music in. */
export function ImportSources({
  isAddingPhotos,
  onChooseFiles,
  onTakePhoto,
  onPickPhotos,
  onPasteLink,
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.sources}>
      <PressableArea aria-label="Choose files" onPress={onChooseFiles} style={styles.filesButton}>
        <Icon name="folder-open-outline" size={30} color="onAccentColor" />
        <View style={styles.filesTexts}>
          <ThemedText variant="heading" color="onAccentColor">
            Choose files
          </ThemedText>
          <ThemedText variant="detail" color="onAccentColor">
            Any mix, any number
          </ThemedText>
        </View>
        <Icon name="chevron-forward" size={20} color="onAccentColor" />
      </PressableArea>
      <View style={styles.tiles}>
        <SourceTile
          icon="camera-outline"
          label="Camera"
          disabled={isAddingPhotos}
          onPress={onTakePhoto}
        />
        <SourceTile
          icon="images-outline"
          label="Photos"
          disabled={isAddingPhotos}
          onPress={onPickPhotos}
        />
        <SourceTile icon="link-outline" label="iReal link" onPress={onPasteLink} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    sources: { gap: SPACE.sm },
    filesButton: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      padding: SPACE.md + SPACE.xs,
      backgroundColor: colors.accentBackground,
      borderRadius: RADIUS.card,
    },
    filesTexts: { flex: 1 },
    tiles: { flexDirection: 'row', gap: SPACE.sm },
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: SPACE.xs,
      paddingVertical: SPACE.md - 2,
      paddingHorizontal: SPACE.xs,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderWidth: SIZE.hairline,
      borderRadius: RADIUS.card,
    },
    tileLabel: { textAlign: 'center' },
  });
