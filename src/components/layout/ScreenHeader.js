import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { ThemedText } from '../theme/ThemedText';

/** A screen's large title. `children` are its buttons. `isCentered` aligns it with a `FormScroll`. */
export function ScreenHeader({ title, onBack, isCentered = false, children }) {
  return (
    <View style={[styles.header, onBack && styles.headerWithBack, isCentered && styles.centered]}>
      {onBack && <IconButton icon="chevron-back" label="Back" iconSize={26} onPress={onBack} />}
      <ThemedText
        role="heading"
        variant="pageTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 60,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  headerWithBack: { paddingLeft: 0, gap: 0 },
  centered: { alignSelf: 'center', width: '100%', maxWidth: SIZE.formWidth },
  title: { flex: 1 },
});
