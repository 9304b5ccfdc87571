import { lazy, Suspense } from 'react';

import { EmptyListMessage } from '../../components/feedback/EmptyListMessage';
import { LoadingPlaceholder } from '../../components/feedback/LoadingPlaceholder';
import { QueryContent } from '../../components/feedback/QueryContent';
import { EditorHeader } from '../../components/layout/EditorHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useScore } from '../../hooks/useScore';

// The editor imports the engraver, which is too large to load at start-up.
const ManuscriptEditor = lazy(async () => {
  const module = await import('./ManuscriptEditor');
  return { default: module.ManuscriptEditor };
});

function StatusLayout({ onBack, children }) {
  return (
    <ScreenLayout edges={['bottom']}>
      <EditorHeader onBack={onBack} />
      {children}
    </ScreenLayout>
  );
}

/** Edits the manuscript `scoreId`, or a new one when the route has none. */
export function ManuscriptEditorScreen({ navigation, route }) {
  const scoreId = route.params?.scoreId;
  const scoreQuery = useScore(scoreId);
  const goBack = () => navigation.goBack();

  if (scoreId && !scoreQuery.data) {
    return (
      <StatusLayout onBack={goBack}>
        <QueryContent query={scoreQuery}>
          {() => (
            <EmptyListMessage
              isError
              title="This manuscript is gone"
              message="It has been deleted from your library."
            />
          )}
        </QueryContent>
      </StatusLayout>
    );
  }

  const placeholder = (
    <StatusLayout onBack={goBack}>
      <LoadingPlaceholder />
    </StatusLayout>
  );
  return (
    <Suspense fallback={placeholder}>
      <ManuscriptEditor score={scoreQuery.data ?? null} onClose={goBack} />
    </Suspense>
  );
}
