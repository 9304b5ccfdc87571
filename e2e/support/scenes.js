import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import { pressButton } from './app';

export const LONG_TITLE =
  'Absolutely Every Wedding Favourite for the First Dance (Extended Medley Version)';
export const LONG_SETLIST_NAME =
  'Okafor and Featherstonehaugh wedding reception, evening, main hall';

/** Returns the demo library with a score, a category and a setlist that have long names. */
export function createLongTextLibrary() {
  const { scores, categories, setlists } = createDemoLibrary();
  const categoryName = 'Songs for the late set at the Boathouse on Fridays';
  const score = {
    ...scores[0],
    title: LONG_TITLE,
    composer: 'Maximiliana Featherstonehaugh, arranged by Bartholomew Oyelaran-Whitfield',
    key: 'F#m',
    notes: 'Start with the piano alone and bring the band in on the bridge. '.repeat(4),
    categoryNames: [categoryName, 'Jazz', 'Ballad'],
  };
  const items = [
    { kind: 'heading', title: 'The first set, while the guests are still at dinner' },
    { title: LONG_TITLE, capoFret: 2, performanceNote: 'Maya sings. Wait for the toast to end.' },
    'A request from the mother of the bride that nobody has a chart for',
  ];
  return {
    scores: [score, ...scores],
    categories: [...categories, { name: categoryName, kind: 'custom' }],
    setlists: [{ name: LONG_SETLIST_NAME, eventDate: setlists[0].eventDate, items }, ...setlists],
  };
}

/** Returns the topmost sheet. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function pressSheetRow(page, label) {
  return getSheet(page).getByText(label, { exact: true }).click();
}

/** Closes the topmost sheet and waits until it is unmounted. */
export async function closeSheet(page) {
  const sheet = await getSheet(page).elementHandle();
  await pressButton(getSheet(page), 'Close');
  await sheet.waitForElementState('hidden');
}

/** Captures the sheet that is opening as `name`, then closes it. */
export async function captureSheet(page, capture, name) {
  await getSheet(page).waitFor();
  await capture(name);
  await closeSheet(page);
}

/** Captures the confirmation that is opening as `name`, then presses `buttonName` in it. */
export async function captureConfirmation(page, capture, name, buttonName = 'Cancel') {
  const dialog = page.getByRole('alertdialog');
  await dialog.waitFor();
  await capture(name);
  await pressButton(dialog, buttonName);
}

/** Makes every later file write wait forever, which keeps a progress state on screen. */
export function blockFileWrites(page) {
  return page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => new Promise(() => {});
  });
}

/** Makes every later database write fail as on a full disk. */
export function failDatabaseWrites(page) {
  return page.evaluate(() => {
    window.previewConnection.runAsync = () => Promise.reject(new Error('database or disk is full'));
  });
}

/** Resolves when nothing is loading, finite animations have finished and renders are painted. */
export async function waitForPaint(page) {
  // A phone has no hover, which would tint the button that opens under the mouse.
  await page.mouse.move(0, 0);
  await page
    .getByRole('progressbar', { name: /^Loading/ })
    .first()
    .waitFor({ state: 'hidden' });
  await page.evaluate(async () => {
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Grants the microphone and replaces its signal with a sine wave of `frequencyHz`. */
export async function playIntoMicrophone(page, frequencyHz) {
  await page.context().grantPermissions(['microphone']);
  await page.evaluate((frequency) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const audioContext = new AudioContext();
      const oscillator = new OscillatorNode(audioContext, { frequency });
      const destination = oscillator.connect(audioContext.createMediaStreamDestination());
      oscillator.start();
      return destination.stream;
    };
  }, frequencyHz);
}
