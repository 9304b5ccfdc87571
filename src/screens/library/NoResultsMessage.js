import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';

export function NoResultsMessage({ query, onClear }) {
  const searchText = query.trim();
  return (
    <EmptyListMessage
      icon="search-outline"
      title={searchText ? `Nothing matches “${searchText}”` : 'No scores with these filters'}
      message="Search looks at titles, composers and notes, within the filters you have chosen."
    >
      <ActionButton label="Show all scores" onPress={onClear} />
    </EmptyListMessage>
  );
}
