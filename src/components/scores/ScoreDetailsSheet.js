import { useRef } from 'react';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useScore } from '../../hooks/useScore';
import { QueryContent } from '../feedback/QueryContent';
import { BottomSheet } from '../sheets/BottomSheet';
import { ScoreDetailsForm } from './ScoreDetailsForm';

/** Edits the title, composer, key, tempo, length and notes of any score. */
export function ScoreDetailsSheet({ scoreId, onClose }) {
  const scoreQuery = useScore(scoreId);
  const { requestConfirmation } = useFeedback();
  const isEditedRef = useRef(false);

  async function confirmClose() {
    const canClose =
      !isEditedRef.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  function markEdited() {
    isEditedRef.current = true;
  }

  return (
    <BottomSheet title="Details and notes" onClose={confirmClose}>
      <QueryContent query={scoreQuery}>
        {(score) => <ScoreDetailsForm score={score} onEdit={markEdited} onSaved={onClose} />}
      </QueryContent>
    </BottomSheet>
  );
}
