import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createToneWav } from '../testing/audioSignals';
import { getButton, launchApp, openTab, pressButton } from './support/app';
import { expect, test as appTest } from './support/test';
import { getShownPage, openScore, pressControl, tapStage } from './support/viewer';

/** The browser's microphone plays a 440 Hz WAV file. */
const test = appTest.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'gigstave-'));
      const wavPath = path.join(directory, 'a440.wav');
      await writeFile(wavPath, createToneWav({ durationSeconds: 10, sampleRate: 48000 }));
      const microphoneArguments = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${wavPath}`,
      ];
      await provide({ ...launchOptions, args: [...launchOptions.args, ...microphoneArguments] });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

async function openMetronome(page) {
  await openTab(page, 'Tools');
  await getButton(page, 'Start listening').waitFor();
  // A tablet in landscape shows both tools and has no selector.
  const selector = page.getByRole('radio', { name: 'Metronome' });
  if (await selector.isVisible()) await selector.click();
}

test('acceptance check 10: offline, A440 shows A4 within 3 cents', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await launchApp(page);
  await context.setOffline(true);

  await openTab(page, 'Tools');

  await expect(page.getByRole('img', { name: 'Note A4' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^(0|[+−][123]) cents$/ })).toBeVisible();
  await expect(page.getByText('In tune')).toBeVisible();
});

test('a B flat instrument reads A440 as B4', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await launchApp(page, { settings: { instrument: 'Bb' } });

  await openTab(page, 'Tools');

  await expect(page.getByRole('img', { name: 'Note B4' })).toBeVisible();
});

test('the tuner opens over a score and keeps its page', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  const source = '| C | F | G | C |\n'.repeat(60);
  await launchApp(page, { library: { scores: [{ title: 'Avalon', source }] } });
  await openScore(page, 'Avalon');
  await tapStage(page, 0.9);

  await pressControl(page, 'Tuner');
  await expect(page.getByRole('img', { name: 'Note A4' })).toBeVisible();
  await pressButton(page, 'Close');

  await expect(getShownPage(page, 'Avalon', 2)).toBeVisible();
});

test('a denied microphone shows the message and the way to settings', async ({ page, context }) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await launchApp(page);

  await openTab(page, 'Tools');

  await expect(page.getByText('Microphone needed for tuning')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('the click runs on in the library until its floating control stops it', async ({ page }) => {
  await launchApp(page);
  await openMetronome(page);
  await pressButton(page, 'Start');

  await openTab(page, 'Library');
  await expect(page.locator('audio')).toHaveJSProperty('paused', false);

  await pressButton(page, 'Stop metronome');
  await expect(page.locator('audio')).toHaveCount(0);
});
