import { ActionButton } from '../controls/ActionButton';
import { EmptyListMessage } from './EmptyListMessage';
import { LoadingPlaceholder } from './LoadingPlaceholder';

/** Renders `children(query.data)`, or the loading or error state of the query. */
export function QueryContent({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingPlaceholder />;
  return (
    <EmptyListMessage
      isError
      title="This could not be loaded"
      message="Nothing in your library has been changed."
    >
      <ActionButton variant="primary" label="Try again" onPress={() => query.refetch()} />
    </EmptyListMessage>
  );
}
