import { StatusBar } from 'expo-status-bar';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { PaperThemeProvider } from '../../components/theme/PaperThemeProvider';
import { useColors } from '../../contexts/ThemeContext';

/** A whole-screen failure. It needs none of the app's providers. */
export function RecoveryMessage({ title, message, actionLabel, onAction }) {
  const colors = useColors();
  return (
    <PaperThemeProvider>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <ScreenLayout>
        <EmptyListMessage isError title={title} message={message}>
          <ActionButton variant="primary" isLarge label={actionLabel} onPress={onAction} />
        </EmptyListMessage>
      </ScreenLayout>
    </PaperThemeProvider>
  );
}
