import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { SPACE } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { ThemedText } from '../theme/ThemedText';
import { SheetFrame } from './SheetFrame';

/**
 * A modal sheet, shown while it is mounted. `header` replaces the title's text and `footer` stays
 * under the scrolling content. With `isTall` the children fill a fixed height and scroll themselves.
 *
 * The content renders in a portal, one commit after its owner. So the state of a text field must
 * live in a component inside the sheet, and of the screen's contexts only navigation reaches it.
 */
export function BottomSheet({ title, header, footer, isTall = false, onClose, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useEffect(() => Keyboard.dismiss(), []);

  const headerRow = (
    <View style={styles.header}>
      <View style={styles.title}>
        {header ?? (
          <ThemedText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </ThemedText>
        )}
      </View>
      <IconButton icon="close" label="Close" color="secondaryTextColor" onPress={onClose} />
    </View>
  );

  return (
    <Portal>
      <NavigationContext.Provider value={navigation}>
        <NavigationRouteContext.Provider value={route}>
          <SheetFrame label={title} header={headerRow} isTall={isTall} onClose={onClose}>
            {isTall ? (
              <View style={styles.tallContent}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </SheetFrame>
        </NavigationRouteContext.Provider>
      </NavigationContext.Provider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flex: 1, paddingVertical: SPACE.sm },
  content: { gap: SPACE.sm + SPACE.xs, padding: SPACE.md, paddingTop: SPACE.xs },
  tallContent: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md },
  footer: { gap: SPACE.sm, padding: SPACE.md, paddingTop: SPACE.sm },
});
