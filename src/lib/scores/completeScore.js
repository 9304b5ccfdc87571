import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { clampTempo } from '../audio/tempo';
import { inferChartKey } from '../charts/inferChartKey';
import { createSearchText } from './searchText';
import { createSortKey } from './sortKeys';

/**
 * Fills the fields that a draft omits and computes the derived ones.
 *
 * @example completeScore({ type: 'chart', source: '| G | C | D | G |' }).inferredKey // 'G'
 */
export function completeScore(draft) {
  const title = [...(draft.title ?? '').trim()].slice(0, MAX_TITLE_LENGTH).join('') || 'Untitled';
  const composer = (draft.composer ?? '').trim();
  const notes = draft.notes ?? '';
  return {
    ...draft,
    title,
    composer,
    notes,
    styleLabel: draft.styleLabel ?? '',
    key: draft.key ?? null,
    inferredKey: draft.type === 'chart' && !draft.key ? inferChartKey(draft.source) : null,
    tempoBpm: draft.tempoBpm ? clampTempo(draft.tempoBpm) : null,
    transposeSemitones: draft.transposeSemitones ?? 0,
    accidentalPref: draft.accidentalPref ?? 'auto',
    capoFret: draft.capoFret ?? 0,
    parts: draft.notation?.parts ?? draft.parts ?? null,
    pageCount: draft.pageCount ?? 1,
    firstPageIndex: draft.firstPageIndex ?? 0,
    sortKey: createSortKey(title),
    composerSortKey: createSortKey(composer),
    searchText: createSearchText({ title, composer, notes }),
  };
}
