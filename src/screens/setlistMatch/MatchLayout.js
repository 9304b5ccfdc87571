import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { EditorHeader } from '../../components/layout/EditorHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ThemedText } from '../../components/theme/ThemedText';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';

/**
 * The frame of each step. `mainAction` holds the props of its main button. That button and the
 * `secondaryButtons` are in a footer, or in the header of a window too short for one.
 */
export function MatchLayout({ title, mainAction, secondaryButtons, onBack, children }) {
  const isShort = useIsShortLayout();
  const mainButton = mainAction && (
    <ActionButton variant="primary" isLarge={!isShort} {...mainAction} />
  );
  const footer = mainButton && !isShort && (
    <>
      {mainButton}
      {secondaryButtons}
    </>
  );

  return (
    <ScreenLayout edges={['bottom']} footer={footer}>
      <EditorHeader onBack={onBack}>
        <ThemedText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={[styles.title, !isShort && styles.centeredTitle]}
        >
          {title}
        </ThemedText>
        {isShort && secondaryButtons}
        {isShort && mainButton}
      </EditorHeader>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // The margin balances the back button, which centres the title on the screen.
  centeredTitle: { marginRight: SIZE.touchTarget - SPACE.xs, textAlign: 'center' },
});
