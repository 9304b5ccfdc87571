import { PAGE_WIDTH } from '../../constants/pageColors';
import { splitPage } from '../viewer/splitPage';

/** Tells whether `part` holds only the unmarked paper below the music of a generated page. */
function isBlankPart({ page, segments, placedAnnotations }, part) {
  const { kind, top, sourceBox } = segments.at(-1);
  return (
    page.kind === 'generated' &&
    kind === 'source' &&
    top === part.top &&
    page.anchors.every(({ y, height }) => y + height <= sourceBox.y) &&
    placedAnnotations.every(({ bounds }) => bounds.y + bounds.height <= top)
  );
}

/**
 * Divides a composed page at its insertions, as the viewer does, for sheets with `height` page units
 * of room. Returns the `{ top, bottom }` of each sheet.
 *
 * @example listSheetParts(pageWithoutInsertions, 1400) // [{ top: 0, bottom: 1300 }]
 */
export function listSheetParts(composedPage, height) {
  const { parts } = splitPage(composedPage, { width: PAGE_WIDTH, height });
  return parts.filter((part, index) => index === 0 || !isBlankPart(composedPage, part));
}
