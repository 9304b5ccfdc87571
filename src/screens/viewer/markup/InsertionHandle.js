import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PressableArea } from '../../../components/controls/PressableArea';
import { Icon } from '../../../components/theme/Icon';
import { RADIUS, SIZE } from '../../../constants/theme';
import { useStyles } from '../../../contexts/ThemeContext';
import { clamp } from '../../../lib/numbers';
import { mapComposedToView } from '../../../lib/pages/viewPositions';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Centres a handle on a composed y, and keeps it inside the view, where it can be touched. */
function getHandleTop(view, y) {
  const top = mapComposedToView(view, { x: 0, y }).y - SIZE.touchTarget / 2;
  return clamp(top, 0, view.height * view.pointsPerUnit - SIZE.touchTarget);
}

/** A round button on the page, centred on the composed `y`. */
export function InsertionButton({ view, y, icon, color, label, isSmall = false, style, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <PressableArea
      aria-label={label}
      focusable={false}
      onPress={onPress}
      style={[styles.touchArea, { top: getHandleTop(view, y) }, style]}
    >
      <View style={[styles.face, isSmall ? styles.smallButton : styles.button]}>
        <Icon name={icon} size={isSmall ? 14 : 19} color={color} />
      </View>
    </PressableArea>
  );
}

/**
 * A pill that `gesture` drags, centred on the composed `y`. A screen reader adjusts it in steps
 * through `onStep(1 or -1)`.
 */
export function InsertionGrip({ view, y, icon, label, gesture, style, onStep }) {
  const styles = useStyles(createStyles);
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuenow={Math.round(y)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={(event) =>
          onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.touchArea, { top: getHandleTop(view, y) }, style]}
      >
        <View style={[styles.face, styles.grip]}>
          <Icon name={icon} size={16} color="onAccentColor" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    touchArea: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: SIZE.touchTarget,
      height: SIZE.touchTarget,
      // A radius gives the Android view a background, without which gestures pass through to the pen.
      borderRadius: RADIUS.control,
    },
    face: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.cardBackground,
      borderColor: colors.isDark ? colors.onAccentColor : colors.dividerColor,
      borderRadius: RADIUS.round,
      borderWidth: 2,
    },
    button: { width: 40, height: 40 },
    smallButton: { width: 26, height: 26 },
    grip: {
      width: 60,
      height: 26,
      backgroundColor: colors.accentBackground,
      borderColor: colors.onAccentColor,
    },
  });
