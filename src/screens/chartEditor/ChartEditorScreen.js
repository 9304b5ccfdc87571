import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { QueryContent } from '../../components/feedback/QueryContent';
import { EditorHeader } from '../../components/layout/EditorHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useScore } from '../../hooks/useScore';
import { ChartEditor } from './ChartEditor';

/**
 * Edits the chart `scoreId`, or a new one named `title`. A new chart takes the place of the setlist
 * placeholder `setlistItemId` when it is first saved.
 */
export function ChartEditorScreen({ navigation, route }) {
  const { scoreId, title, setlistItemId } = route.params ?? {};
  const scoreQuery = useScore(scoreId);

  if (!scoreId || scoreQuery.data) {
    return (
      <ChartEditor score={scoreQuery.data} initialTitle={title} setlistItemId={setlistItemId} />
    );
  }
  return (
    <ScreenLayout edges={['bottom']}>
      <EditorHeader onBack={() => navigation.goBack()} />
      <QueryContent query={scoreQuery}>
        {() => (
          <EmptyListMessage title="This chart is no longer in your library">
            <ActionButton variant="primary" label="Go back" onPress={() => navigation.goBack()} />
          </EmptyListMessage>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
