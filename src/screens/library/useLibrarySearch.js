import { useMemo, useState } from 'react';

import { useSettings } from '../../contexts/SettingsContext';
import { useCategories } from '../../hooks/useCategories';
import { useScoreSearch } from '../../hooks/useScoreSearch';
import { getSoundingKey } from '../../lib/scores/scoreKeys';

const NO_CATEGORIES = [];

/**
 * Holds the library's search and filters, and returns the matching scores. `filter` may have a
 * category id under each category kind, a score `type` and a sounding `key`.
 */
export function useLibrarySearch() {
  const { librarySort: sort } = useSettings().settings;
  const { data: categories = NO_CATEGORIES } = useCategories();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState({});

  // Going through `categories` drops a filter whose category has been deleted.
  const categoryIds = categories.filter(({ id, kind }) => filter[kind] === id).map(({ id }) => id);
  const search = useScoreSearch({ query, categoryIds, type: filter.type, sort });

  const foundScores = search.data?.scores;
  const scores = useMemo(
    () =>
      filter.key
        ? foundScores?.filter((score) => getSoundingKey(score) === filter.key)
        : foundScores,
    [foundScores, filter.key],
  );

  function clearSearch() {
    setQuery('');
    setFilter({});
  }

  return { search, scores, categories, query, setQuery, filter, setFilter, clearSearch };
}
