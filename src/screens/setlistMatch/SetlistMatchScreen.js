import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { QueryContent } from '../../components/feedback/QueryContent';
import { ROUTES } from '../../constants/routes';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useImportStep } from '../../hooks/useImportStep';
import { getSoundingKey } from '../../lib/scores/scoreKeys';
import { findScoreIds, listScoreSummaries } from '../../storage/scoreSearch';
import { getSetlist } from '../../storage/setlists';
import { MatchLayout } from './MatchLayout';
import { MatchReview } from './MatchReview';
import { PasteForm } from './PasteForm';
import { usePastedText } from './usePastedText';
import { useSaveMatch } from './useSaveMatch';

const TITLE = 'Setlist Match';

/** Scores come in the library's order, with the sounding key that a list would name as `key`. */
async function loadMatchContext(database, setlistId) {
  const summaries = await listScoreSummaries(database);
  const summaryById = new Map(summaries.map((summary) => [summary.id, summary]));
  const scores = (await findScoreIds(database, {}))
    .flatMap((id) => summaryById.get(id) ?? [])
    .map((score) => ({ ...score, key: getSoundingKey(score), transposeSemitones: 0 }));
  return { scores, targetSetlist: setlistId ? await getSetlist(database, setlistId) : null };
}

/** Reviews the `setlistDrafts` of a file one after another, or a pasted list when there are none. */
export function SetlistMatchScreen({ navigation, route }) {
  const { setlistDrafts: fileDrafts, setlistId } = route.params ?? {};
  const { requestConfirmation } = useFeedback();
  const { importStep, finishImportStep } = useImportStep();
  const saveMatch = useSaveMatch(setlistId);
  const pastedText = usePastedText({ readsClipboard: !fileDrafts });
  const [pastedDraft, setPastedDraft] = useState(null);
  const [draftIndex, setDraftIndex] = useState(0);
  const [isReviewEdited, setIsReviewEdited] = useState(false);
  const markReviewEdited = useCallback(() => setIsReviewEdited(true), []);
  // Matching runs once, so it must not start from a cached library.
  const query = useDatabaseQuery(
    ['setlistMatchContext', route.key],
    (database) => loadMatchContext(database, setlistId),
    { gcTime: 0, structuralSharing: false },
  );

  const draft = fileDrafts?.[draftIndex] ?? pastedDraft;
  const hasNextDraft = draftIndex + 1 < fileDrafts?.length;
  const hasUnsavedWork = draft ? isReviewEdited : pastedText.isEdited;

  // Going back from the review of a pasted list returns to its text.
  usePreventRemove(hasUnsavedWork || Boolean(pastedDraft), async ({ data: { action } }) => {
    const isSaved = action.type === 'POP_TO';
    if (!isSaved && hasUnsavedWork) {
      const isConfirmed = await requestConfirmation({
        title: draft ? 'Discard your choices?' : 'Discard this list?',
        message: 'The setlist has not been saved.',
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    if (isSaved || !pastedDraft) return navigation.dispatch(action);
    setPastedDraft(null);
    setIsReviewEdited(false);
  });

  function showNextDraft() {
    setDraftIndex(draftIndex + 1);
    setIsReviewEdited(false);
  }

  async function saveDraft(fields) {
    const savedId = await saveMatch({ ...fields, eventDate: draft.eventDate });
    if (!savedId) return;
    finishImportStep(`Saved as setlist “${fields.name}”`);
    if (hasNextDraft) showNextDraft();
    else if (importStep?.hasOtherFiles) navigation.popTo(ROUTES.import, {}, { merge: true });
    else navigation.popTo(ROUTES.tabs, { screen: ROUTES.setlists, params: { setlistId: savedId } });
  }

  if (!draft) {
    return (
      <PasteForm
        pastedText={pastedText}
        onSubmit={() => setPastedDraft(pastedText.parseText())}
        onBack={navigation.goBack}
      />
    );
  }
  if (!query.data) {
    return (
      <MatchLayout title={TITLE} onBack={navigation.goBack}>
        <QueryContent query={query} />
      </MatchLayout>
    );
  }
  return (
    <MatchReview
      key={draftIndex}
      title={
        fileDrafts?.length > 1 ? `${TITLE} · ${draftIndex + 1} of ${fileDrafts.length}` : TITLE
      }
      draft={draft}
      {...query.data}
      onEdit={markReviewEdited}
      onSave={saveDraft}
      onSkip={hasNextDraft ? showNextDraft : undefined}
      onBack={navigation.goBack}
    />
  );
}
