import { createToneWav } from '../testing/audioSignals';
import {
  chooseFiles,
  getButton,
  getScoreRow,
  launchApp,
  pressButton,
  pressScoreAction,
  restartApp,
} from './support/app';
import { expect, test } from './support/test';
import { openScore, performSetlist, pressControl } from './support/viewer';

const LIBRARY = {
  scores: [
    { title: 'Avalon', tempoBpm: 180, timeSig: '4/4' },
    { title: 'Greensleeves', tempoBpm: 60, timeSig: '6/8' },
  ],
  setlists: [{ name: 'Friday', items: ['Avalon', 'Greensleeves'] }],
};
const TRACK_FILE = {
  name: 'Avalon.wav',
  buffer: Buffer.from(createToneWav({ durationSeconds: 100 })),
};

async function chooseTrack(page, file) {
  await launchApp(page, { library: LIBRARY });
  await pressScoreAction(page, 'Avalon', 'Backing track');
  await chooseFiles(page, () => pressButton(page, 'Choose audio file'), [file]);
}

async function attachTrack(page) {
  await chooseTrack(page, TRACK_FILE);
  await getButton(page, 'Replace track').waitFor();
  await pressButton(page, 'Close');
}

async function openPlayerBar(page) {
  await openScore(page, 'Avalon');
  await pressButton(page, 'Show controls');
}

/** Presses a slider at `fraction` of its width. */
async function moveSlider(page, name, fraction) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

function readPlayer(page, property) {
  return page.locator('audio').evaluate((element, name) => element[name], property);
}

test('the player bar plays, seeks and pauses', async ({ page }) => {
  await attachTrack(page);
  await openPlayerBar(page);

  await pressButton(page, 'Play track');
  await expect.poll(() => readPlayer(page, 'currentTime')).toBeGreaterThan(0);

  await moveSlider(page, 'Track position', 0.6);
  await expect.poll(() => readPlayer(page, 'currentTime')).toBeGreaterThan(50);

  await pressButton(page, 'Pause track');
  await expect(page.locator('audio')).toHaveJSProperty('paused', true);
});

test('the button shows Play after an interruption', async ({ page }) => {
  await attachTrack(page);
  await openPlayerBar(page);
  await pressButton(page, 'Play track');
  await getButton(page, 'Pause track').waitFor();

  await page.locator('audio').evaluate((element) => element.pause());

  await expect(getButton(page, 'Play track')).toBeVisible();
});

test('a slowed A–B loop returns to A', async ({ page }) => {
  await attachTrack(page);
  await openPlayerBar(page);
  await pressButton(page, 'Volume, speed and loop');
  await pressButton(page, 'Decrease speed');
  await moveSlider(page, 'Track position', 0.5);
  await pressButton(page, 'Set loop A');
  await pressButton(page, 'Set loop B');
  const startSeconds = await readPlayer(page, 'currentTime');

  await pressButton(page, 'Play track');

  const seekTargetSeconds = await page.locator('audio').evaluate(async (element) => {
    await new Promise((resolve) => element.addEventListener('seeking', resolve));
    return element.currentTime;
  });
  expect(seekTargetSeconds).toBeCloseTo(startSeconds, 1);
  expect(await readPlayer(page, 'playbackRate')).toBe(0.95);
});

test("a track's volume survives a restart", async ({ page }) => {
  await attachTrack(page);
  await openPlayerBar(page);
  await pressButton(page, 'Volume, speed and loop');
  await moveSlider(page, 'Track volume', 0.3);
  await pressButton(page, 'Back');
  await getScoreRow(page, 'Avalon').waitFor();

  await restartApp(page);
  await openPlayerBar(page);

  await expect.poll(() => readPlayer(page, 'volume')).toBeLessThan(0.4);
});

test('a damaged file is refused and leaves no track', async ({ page }) => {
  await chooseTrack(page, { name: 'Broken.mp3', buffer: Buffer.from('ID3\x04 and no frames') });

  await expect(page.getByText('Could not read Broken.mp3: unsupported or damaged')).toBeVisible();
  await expect(page.getByText('No backing track yet')).toBeVisible();
});

test('the next song stops the track', async ({ page }) => {
  await attachTrack(page);
  await performSetlist(page, 'Friday');
  await pressControl(page, 'Play track');

  await pressButton(page, 'Next song');

  await expect(page.locator('audio')).toHaveCount(0);
});

test("the click follows the next song's tempo", async ({ page }) => {
  await launchApp(page, { library: LIBRARY });
  await performSetlist(page, 'Friday');
  await page.getByRole('switch', { name: 'Metronome, 180 BPM' }).click();

  await pressButton(page, 'Next song');

  await expect(page.getByRole('switch', { name: 'Metronome, 60 BPM' })).toBeChecked();
});
