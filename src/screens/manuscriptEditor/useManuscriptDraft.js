import { useRef, useState } from 'react';

import { useDatabase } from '../../contexts/StorageContext';
import { useAutosave } from '../../hooks/useAutosave';
import { getKeyFromFifths } from '../../lib/chords/keys';
import { createManuscript } from '../../lib/manuscripts/manuscriptModel';
import { createScore, updateScore } from '../../services/scores';

function createDraft(score) {
  return {
    title: score?.title ?? '',
    composer: score?.composer ?? '',
    styleLabel: score?.styleLabel ?? '',
    tempoBpm: score?.tempoBpm ?? null,
    manuscript: createManuscript({ timeSig: score?.timeSig, ...score?.manuscript }),
  };
}

/**
 * Holds the edited fields of a manuscript `score` and saves them. With a null `score`, the first
 * change creates one, so a new manuscript that is left untouched is not kept.
 */
export function useManuscriptDraft(score) {
  const database = useDatabase();
  const [draft, setDraft] = useState(() => createDraft(score));
  const scoreIdRef = useRef(score?.id);

  const autosave = useAutosave(draft, async (savedDraft) => {
    const { keyFifths, isMinor, timeSig } = savedDraft.manuscript;
    const fields = { ...savedDraft, timeSig, key: getKeyFromFifths(keyFifths, isMinor) };
    if (scoreIdRef.current) await updateScore(database, scoreIdRef.current, fields);
    else scoreIdRef.current = (await createScore(database, { ...fields, type: 'manuscript' })).id;
  });

  const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));
  return { draft, updateDraft, autosave };
}
