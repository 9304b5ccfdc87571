import { ActionButton } from '../../components/ActionButton';
import { EmptyListMessage } from '../../components/EmptyListMessage';
import { PaperThemeProvider } from '../../components/PaperThemeProvider';
import { ScreenLayout } from '../../components/ScreenLayout';

/** A whole-screen failure. It needs none of the app's providers. */
export function RecoveryMessage({ title, message, actionLabel, onAction }) {
  return (
    <PaperThemeProvider>
      <ScreenLayout>
        <EmptyListMessage isError title={title} message={message}>
          <ActionButton variant="primary" isLarge label={actionLabel} onPress={onAction} />
        </EmptyListMessage>
      </ScreenLayout>
    </PaperThemeProvider>
  );
}
