import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';

/** Updates its children one frame late, so that a turn draws only the page. */
export function AfterPaint({ children }) {
  return useValueAfterPaint(children);
}
