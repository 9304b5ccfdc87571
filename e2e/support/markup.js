import { launchApp, pressButton } from './app';
import { importFiles } from './import';
import { expect } from './test';
import { openScore, pressControl } from './viewer';

/** The colour of the one note in a test PDF, as `[red, green, blue]`. */
export const NOTE_CHANNELS = [0, 255, 0];
const RED_PEN_CHANNELS = [210, 47, 47];
const MAX_CIRCLE_OFFSET_PIXELS = 2.5;

/** Imports a file into an empty library and opens it. */
export async function importAndOpen(page, file, title) {
  await importFiles(page, [file]);
  await pressButton(page, 'Done');
  await openScore(page, title);
}

export async function startAnnotating(page) {
  await pressControl(page, 'Annotate');
  await page.getByTestId('markup-surface').waitFor();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Drags the mouse through `{ x, y }` screen positions. */
export async function dragThrough(page, [start, ...positions]) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of positions) await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
}

export function drawCircle(page, center, radius) {
  const positions = Array.from({ length: 17 }, (_, index) => ({
    x: center.x + radius * Math.cos((index * Math.PI) / 8),
    y: center.y + radius * Math.sin((index * Math.PI) / 8),
  }));
  return dragThrough(page, positions);
}

/** Resolves to the screen position at fractions of an element's box. */
export async function getPositionIn(locator, xFraction, yFraction) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xFraction, y: y + height * yFraction };
}

/** Locates the saved paths on the visible page that are stroked in the CSS `color`. */
export function getInk(page, color) {
  return page
    .getByTestId('visible-page')
    .locator(`path[stroke="${color}" i]:not([data-testid="live-stroke"])`);
}

/** Resolves to the centre of the screen pixels that are close to `[red, green, blue]`, or null. */
export async function findColorCenter(page, color) {
  const screenshotBytes = [...(await page.screenshot({ scale: 'css' }))];
  return page.evaluate(
    async ({ bytes, channels }) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
      const sum = { x: 0, y: 0, count: 0 };
      for (let index = 0; index < data.length / 4; index++) {
        if (channels.some((value, channel) => Math.abs(data[index * 4 + channel] - value) > 40))
          continue;
        sum.x += index % bitmap.width;
        sum.y += Math.floor(index / bitmap.width);
        sum.count++;
      }
      return sum.count > 0 ? { x: sum.x / sum.count, y: sum.y / sum.count } : null;
    },
    { bytes: screenshotBytes, channels: color },
  );
}

/** Expects a red circle around the note. The toolbar has a red swatch, so annotate mode must be over. */
export async function expectCircleOnNote(page) {
  const getOffset = async () => {
    const note = await findColorCenter(page, NOTE_CHANNELS);
    const circle = await findColorCenter(page, RED_PEN_CHANNELS);
    return note && circle ? Math.hypot(note.x - circle.x, note.y - circle.y) : Infinity;
  };
  await expect.poll(getOffset).toBeLessThan(MAX_CIRCLE_OFFSET_PIXELS);
}

/** Imports `file`, titled "Rotated", and starts annotating its note with a thick red pen. */
export async function startAnnotatingNote(page, file) {
  await launchApp(page);
  await importAndOpen(page, file, 'Rotated');
  await expect.poll(() => findColorCenter(page, NOTE_CHANNELS)).not.toBeNull();
  await startAnnotating(page);
  await selectOption(page, 'Red');
  await page.getByLabel(/^(Thick|Width: Medium)$/).click();
}

/** Resolves to the SHA-256 of each PDF in the preview's document storage, in hexadecimal. */
export function listStoredPdfHashes(page) {
  return page.evaluate(async () => {
    const hashes = [];
    async function visit(directory) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') {
          await visit(entry);
        } else if (entry.name.endsWith('.pdf')) {
          const bytes = await (await entry.getFile()).arrayBuffer();
          const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
          hashes.push([...digest].map((byte) => byte.toString(16).padStart(2, '0')).join(''));
        }
      }
    }
    await visit(await (await navigator.storage.getDirectory()).getDirectoryHandle('documents'));
    return hashes;
  });
}

/** Moves fingers over the screen. Each frame is the `{ x, y }` position of every finger. */
export async function moveFingers(page, frames) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, positions) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map((position, id) => ({ ...position, id })),
    });
  await sendTouch('touchStart', frames[0]);
  for (const positions of frames.slice(1)) await sendTouch('touchMove', positions);
  await sendTouch('touchEnd', []);
}
