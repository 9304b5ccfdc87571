import { EditorPlaceholder } from '../../components/layout/EditorPlaceholder';
import { useScore } from '../../hooks/useScore';
import { ChartEditor } from './ChartEditor';

/**
 * Edits the chart `scoreId`, or a new one named `title`. A new chart replaces the setlist
 * placeholder `setlistItemId` when it is first saved.
 */
export function ChartEditorScreen({ navigation, route }) {
  const { scoreId, title, setlistItemId } = route.params ?? {};
  const scoreQuery = useScore(scoreId);

  if (scoreId && !scoreQuery.data) {
    return <EditorPlaceholder scoreQuery={scoreQuery} onBack={() => navigation.goBack()} />;
  }
  return <ChartEditor score={scoreQuery.data} initialTitle={title} setlistItemId={setlistItemId} />;
}
