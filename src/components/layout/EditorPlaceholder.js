import { ActionButton } from '../controls/ActionButton';
import { EmptyListMessage } from '../feedback/EmptyListMessage';
import { LoadingPlaceholder } from '../feedback/LoadingPlaceholder';
import { QueryContent } from '../feedback/QueryContent';
import { EditorHeader } from './EditorHeader';
import { ScreenLayout } from './ScreenLayout';

/**
 * The screen in place of an editor whose `scoreQuery` is loading, has failed or has found nothing.
 * Without a `scoreQuery` it shows the loading state.
 */
export function EditorPlaceholder({ scoreQuery, onBack }) {
  return (
    <ScreenLayout edges={['bottom']}>
      <EditorHeader onBack={onBack} />
      {scoreQuery ? (
        <QueryContent query={scoreQuery}>
          {() => (
            <EmptyListMessage isError title="This score is no longer in your library">
              <ActionButton variant="primary" label="Go back" onPress={onBack} />
            </EmptyListMessage>
          )}
        </QueryContent>
      ) : (
        <LoadingPlaceholder />
      )}
    </ScreenLayout>
  );
}
