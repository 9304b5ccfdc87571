import { listCapturePages } from '../storage/capturePages';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Queries the pages of the unfinished camera import. Nothing is cached between mounts. */
export function useCapturePages() {
  return useDatabaseQuery(['capturePages'], listCapturePages, { gcTime: 0 });
}
