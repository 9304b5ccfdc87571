import { lazy, Suspense } from 'react';

import { EditorPlaceholder } from '../../components/layout/EditorPlaceholder';
import { useScore } from '../../hooks/useScore';

// The editor imports the engraver, which is too large to load at start-up.
const ManuscriptEditor = lazy(async () => {
  const module = await import('./ManuscriptEditor');
  return { default: module.ManuscriptEditor };
});

/** Edits the manuscript `scoreId`, or a new one when the route has none. */
export function ManuscriptEditorScreen({ navigation, route }) {
  const scoreId = route.params?.scoreId;
  const scoreQuery = useScore(scoreId);
  const goBack = () => navigation.goBack();

  if (scoreId && !scoreQuery.data)
    return <EditorPlaceholder scoreQuery={scoreQuery} onBack={goBack} />;
  return (
    <Suspense fallback={<EditorPlaceholder onBack={goBack} />}>
      <ManuscriptEditor score={scoreQuery.data ?? null} onClose={goBack} />
    </Suspense>
  );
}
