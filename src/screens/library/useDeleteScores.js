import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorage } from '../../contexts/StorageContext';
import { deleteScores } from '../../services/scores';

/** Returns a function that asks, deletes `scoreIds`, and resolves to whether they were deleted. */
export function useDeleteScores() {
  const storage = useStorage();
  const { requestConfirmation, runAction } = useFeedback();

  return async function confirmAndDeleteScores(scoreIds, description) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${description}?`,
      message: 'Markings and backing tracks go too. Setlists keep the title as a placeholder.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && runAction(() => deleteScores(storage, scoreIds));
  };
}
