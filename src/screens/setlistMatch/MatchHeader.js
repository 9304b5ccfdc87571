import { StyleSheet } from 'react-native';

import { EditorHeader } from '../../components/layout/EditorHeader';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';

export function MatchHeader({ title, onBack }) {
  return (
    <EditorHeader onBack={onBack}>
      <ThemedText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </ThemedText>
    </EditorHeader>
  );
}

const styles = StyleSheet.create({
  // The margin balances the back button, which centres the title on the screen.
  title: { flex: 1, marginRight: SIZE.touchTarget - SPACE.xs, textAlign: 'center' },
});
