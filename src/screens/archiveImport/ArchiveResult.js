import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { ROUTES } from '../../constants/routes';
import { formatCount } from '../../lib/text/formatValues';

function describeResult({ addedScoreCount, addedSetlistCount }) {
  const additions = [
    addedScoreCount > 0 && formatCount(addedScoreCount, 'score'),
    addedSetlistCount > 0 && formatCount(addedSetlistCount, 'setlist'),
  ].filter(Boolean);
  return additions.length > 0 ? `Added ${additions.join(' and ')}` : 'You already have this music';
}

export function ArchiveResult({ result }) {
  const navigation = useNavigation();
  return (
    <EmptyListMessage
      icon="checkmark"
      title={describeResult(result)}
      message="Markings you did not have were added. Nothing was overwritten."
    >
      <ActionButton
        variant="primary"
        isLarge
        label="Go to the library"
        onPress={() => navigation.popTo(ROUTES.tabs, { screen: ROUTES.library })}
      />
    </EmptyListMessage>
  );
}
