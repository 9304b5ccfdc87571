import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';

/**
 * The frame of a screen: clear of the keyboard and of the safe-area `edges`. A tab screen omits
 * 'bottom', and a screen with an `EditorHeader` omits 'top'. `footer` holds its main buttons.
 */
export function ScreenLayout({ edges = ['top', 'bottom'], footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;
  const insetStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: footer ? 0 : bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // The keyboard covers the bottom inset, so that padding is not needed above it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.content, insetStyle]}>{children}</View>
      {footer && (
        <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    content: { flex: 1 },
    footerBar: {
      alignItems: 'center',
      backgroundColor: colors.cardBackground,
      borderTopColor: colors.dividerColor,
      borderTopWidth: SIZE.hairline,
    },
    footer: {
      width: '100%',
      maxWidth: SIZE.formWidth,
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm + SPACE.xs,
    },
  });
