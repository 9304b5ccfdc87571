import { useCallback, useRef, useState } from 'react';

import { useSettings } from '../../contexts/SettingsContext';
import { useDatabase } from '../../contexts/StorageContext';
import { useAutosave } from '../../hooks/useAutosave';
import { useUndoHistory } from '../../hooks/useUndoHistory';
import { DEFAULT_TIME_SIG } from '../../lib/charts/beats';
import { layoutChartBlocks } from '../../lib/charts/layoutChartBlocks';
import { createScore, updateScore } from '../../services/scores';
import { updateSetlistItem } from '../../services/setlists';

// Keystrokes in one field that are closer together than this are one step of undo.
const UNDO_MERGE_INTERVAL_MS = 1000;

function createDraft(score, initialTitle, settings) {
  return {
    title: score?.title ?? initialTitle ?? '',
    composer: score?.composer ?? '',
    styleLabel: score?.styleLabel ?? '',
    key: score?.key ?? null,
    tempoBpm: score?.tempoBpm ?? null,
    timeSig: score ? score.timeSig : DEFAULT_TIME_SIG,
    source: score?.source ?? '',
    transposeSemitones: score?.transposeSemitones ?? 0,
    accidentalPref: score?.accidentalPref ?? settings.accidentalPref,
    capoFret: score?.capoFret ?? 0,
  };
}

function isBlank({ title, composer, styleLabel, source }) {
  return [title, composer, styleLabel, source].every((text) => text.trim() === '');
}

/**
 * Holds the editable fields of a chart, with undo and autosave. `changeField` makes one step of
 * undo, and `typeInField` joins a run of keystrokes into one. A new chart is stored once it has text.
 */
export function useChartDraft({ score, initialTitle, setlistItemId }) {
  const database = useDatabase();
  const { settings } = useSettings();
  const [initialDraft] = useState(() => createDraft(score, initialTitle, settings));
  const { value: draft, setValue, ...history } = useUndoHistory(initialDraft);
  const scoreIdRef = useRef(score?.id);
  const unlinkedItemIdRef = useRef(setlistItemId);
  const lastKeystrokeRef = useRef(null);

  async function saveDraft(savedDraft) {
    const fields = { ...savedDraft, pageCount: layoutChartBlocks(savedDraft).pages.length };
    if (scoreIdRef.current) {
      await updateScore(database, scoreIdRef.current, fields);
    } else {
      if (isBlank(savedDraft)) return;
      scoreIdRef.current = (await createScore(database, { type: 'chart', ...fields })).id;
    }
    if (unlinkedItemIdRef.current) {
      await updateSetlistItem(database, unlinkedItemIdRef.current, { scoreId: scoreIdRef.current });
      unlinkedItemIdRef.current = null;
    }
  }

  const autosave = useAutosave(draft, saveDraft);

  const changeField = useCallback(
    (field, value, options) => {
      lastKeystrokeRef.current = null;
      setValue(
        (current) => (current[field] === value ? current : { ...current, [field]: value }),
        options,
      );
    },
    [setValue],
  );

  const typeInField = useCallback(
    (field, value) => {
      const lastKeystroke = lastKeystrokeRef.current;
      const timeMs = Date.now();
      const isMerged =
        lastKeystroke?.field === field && timeMs - lastKeystroke.timeMs < UNDO_MERGE_INTERVAL_MS;
      changeField(field, value, { isMerged });
      lastKeystrokeRef.current = { field, timeMs };
    },
    [changeField],
  );

  return { draft, changeField, typeInField, history, autosave };
}
