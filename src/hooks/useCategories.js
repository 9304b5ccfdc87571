import { listCategories, listCountedCategories } from '../storage/categories';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCategories() {
  return useDatabaseQuery(['categories'], listCategories);
}

export function useCountedCategories({ enabled = true } = {}) {
  return useDatabaseQuery(['countedCategories'], listCountedCategories, { enabled });
}
