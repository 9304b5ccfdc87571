import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, useStyles } from '../../contexts/ThemeContext';
import { PressableArea } from '../controls/PressableArea';
import { ShapeCanvas } from '../pages/ShapeCanvas';
import { Icon } from '../theme/Icon';
import { createKeyFaceStyle } from '../theme/sharedStyles';
import { ThemedText } from '../theme/ThemedText';
import { KEY_ICON_SIZE } from './keyIcons';

const VIEW_BOX = { x: 0, y: 0, width: KEY_ICON_SIZE, height: KEY_ICON_SIZE };

// The gap between keys is padding, so it belongs to their touch targets.
export const KEY_PADDING = 2;

/**
 * A key that shows `shapes`, an `icon` or a `text`. With `isActive` set to true or false, it is a
 * toggle.
 */
export function PaletteKey({ label, shapes, icon, text, color, isActive, disabled, onPress }) {
  const styles = useStyles(createStyles);
  const colorName = isActive ? 'onAccentColor' : (color ?? 'primaryTextColor');
  const foreground = useColors()[colorName];
  const shapeColors = useMemo(() => ({ foreground }), [foreground]);

  return (
    <PressableArea
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled}
      onPress={onPress}
      style={styles.key}
    >
      <View style={[styles.face, isActive && styles.activeFace]}>
        {shapes && (
          <ShapeCanvas
            shapes={shapes}
            viewBox={VIEW_BOX}
            width={KEY_ICON_SIZE}
            height={KEY_ICON_SIZE}
            colors={shapeColors}
          />
        )}
        {icon && <Icon name={icon} color={colorName} />}
        {text && (
          <ThemedText
            variant="label"
            color={colorName}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
          >
            {text}
          </ThemedText>
        )}
      </View>
    </PressableArea>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    key: { flex: 1, padding: KEY_PADDING },
    face: {
      height: 48,
      ...createKeyFaceStyle(colors),
    },
    activeFace: { backgroundColor: colors.accentBackground, borderColor: colors.accentBackground },
  });
