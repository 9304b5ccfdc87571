import { isStorageFullError } from '../../services/files/storageErrors';
import { NewerDatabaseError } from '../../storage/createDatabase';
import { RecoveryMessage } from './RecoveryMessage';

function describeStartupError(error) {
  if (error instanceof NewerDatabaseError) {
    return 'It was saved by a newer Gigstave. Update the app to open it.';
  }
  if (isStorageFullError(error)) return 'This device is full. Free some space and try again.';
  return 'Restart this device and try again. Do not reinstall the app: that would erase your music.';
}

export function StartupErrorScreen({ error, onRetry }) {
  return (
    <RecoveryMessage
      title="Your library could not be opened"
      message={`${describeStartupError(error)} Nothing has been changed or deleted.`}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
