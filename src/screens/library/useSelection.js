import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useBackButton } from '../../hooks/useBackButton';

/** Holds the multi-selection. `selectedIds` is a Set while selecting, and null otherwise. */
export function useSelection() {
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState(null);

  const toggleScore = useCallback((scoreId) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(scoreId)) nextIds.add(scoreId);
      return nextIds;
    });
  }, []);

  const selectScores = (scores) => setSelectedIds(new Set(scores.map((score) => score.id)));
  const endSelection = () => setSelectedIds(null);

  useBackButton(endSelection, isFocused && selectedIds !== null);

  return { selectedIds, toggleScore, selectScores, endSelection };
}
