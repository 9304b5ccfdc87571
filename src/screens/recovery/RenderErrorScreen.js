import { RecoveryMessage } from './RecoveryMessage';

export function RenderErrorScreen({ resetErrorBoundary }) {
  return (
    <RecoveryMessage
      title="Something went wrong"
      message="Your music and markings are safe."
      actionLabel="Back to the library"
      onAction={resetErrorBoundary}
    />
  );
}
