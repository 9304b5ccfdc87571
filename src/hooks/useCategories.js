import { listCategories } from '../storage/categories';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCategories() {
  return useDatabaseQuery(['categories'], listCategories);
}
