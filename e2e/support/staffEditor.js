import { getSystemGeometry } from '../../src/lib/manuscripts/editorSystems';

/** Returns a system of the staff editor, counted from 1. Its accessible name lists its notes. */
export function getStaff(page, staffNumber) {
  return page.getByTestId(`staff-${staffNumber}`);
}

/**
 * Taps a staff where it is on screen, without scrolling. `staffPosition` counts lines and spaces up
 * from the middle line, and `xFraction` is a fraction of the staff's width.
 */
export async function tapStaff(page, staff, { staffPosition = 0, xFraction }) {
  const { x, y, width } = await staff.boundingBox();
  const { middleLineY, staffSpace } = getSystemGeometry(width, '4/4');
  await page.mouse.click(x + width * xFraction, y + middleLineY - (staffPosition * staffSpace) / 2);
}
