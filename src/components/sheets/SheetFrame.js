import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_DISTANCE = 80;
const DISMISS_DISTANCE = 60;

/** The backdrop and card of a sheet: at the bottom of a phone, in the middle of a tablet. */
export function SheetFrame({ label, header, isTall, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isShort = useIsShortLayout();
  const isCentered = useIsWideLayout() && !isShort;
  const entranceProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useBackButton(onClose);

  useEffect(() => {
    entranceProgress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
  }, [entranceProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACE.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: entranceProgress.get() }));
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - entranceProgress.get()) * ENTRANCE_DISTANCE + dragOffset.get() },
    ],
  }));

  const insetStyle = {
    paddingTop: insets.top + (isShort ? SPACE.xs : SPACE.md),
    paddingBottom: isCentered ? insets.bottom + SPACE.md : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={StyleSheet.absoluteFill} aria-modal role="dialog" aria-label={label}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {/* The keyboard covers the bottom inset, so that padding is not needed above it. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.keyboardArea}
      >
        <View style={[styles.cardArea, insetStyle, isCentered && styles.centeredCardArea]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.card,
              isCentered ? styles.centeredCard : { paddingBottom: insets.bottom },
              isShort && styles.shortLayoutCard,
              isTall && styles.tallCard,
              cardStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                {!isShort && <View style={[styles.grabber, isCentered && styles.hiddenGrabber]} />}
                {header}
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdropColor },
    keyboardArea: { flex: 1, pointerEvents: 'box-none' },
    cardArea: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    centeredCardArea: { justifyContent: 'center' },
    card: {
      flexShrink: 1,
      width: '100%',
      maxWidth: SIZE.sheetWidth,
      backgroundColor: colors.cardBackground,
      borderColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      overflow: 'hidden',
    },
    centeredCard: {
      borderRadius: RADIUS.sheet,
      borderWidth: SIZE.hairline,
    },
    shortLayoutCard: {
      maxWidth: SIZE.formWidth,
      borderLeftWidth: SIZE.hairline,
      borderRightWidth: SIZE.hairline,
    },
    tallCard: { height: 760 },
    grabber: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginTop: SPACE.sm,
      backgroundColor: colors.trackColor,
      borderRadius: RADIUS.round,
    },
    hiddenGrabber: { height: 0 },
  });
