import { createDemoLibrary } from '../../dev/demo/demoLibrary';
import { createToneWav } from '../../testing/audioSignals';
import {
  chooseFiles,
  getButton,
  getScoreRow,
  openTab,
  pressButton,
  pressScoreAction,
  restartApp,
} from '../support/app';
import { closeSheet, playIntoMicrophone } from '../support/scenes';

/** Grants the microphone and makes it fail to start, as it does during a call. */
async function occupyMicrophone(page) {
  await page.context().grantPermissions(['microphone']);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('microphone is in use'));
  });
}

async function visitTrackError(page, capture) {
  const trackFile = { name: 'Rehearsal.wav', buffer: Buffer.from(createToneWav()) };
  await pressScoreAction(page, 'Whispering', 'Backing track');
  await chooseFiles(page, () => pressButton(page, 'Choose audio file'), [trackFile]);
  await getButton(page, 'Replace track').waitFor();
  await closeSheet(page);

  await getScoreRow(page, 'Whispering').click();
  await pressButton(page, 'Show controls');
  await getButton(page, 'Play track').click({ trial: true });
  await page.locator('audio').evaluate((element) => element.setAttribute('src', ''));
  await page.getByText('Could not play Rehearsal.wav').waitFor();
  await capture('track-error');
}

async function visitTools(page, capture) {
  await page.context().grantPermissions([]);
  await openTab(page, 'Tools');
  await page.getByText('Microphone needed for tuning').waitFor();
  await capture('microphone-denied');

  await page.context().clearPermissions();
  await restartApp(page);
  await openTab(page, 'Tools');
  await page.getByText('Not listening').waitFor();
  await capture('not-listening');
  await occupyMicrophone(page);
  await pressButton(page, 'Start listening');
  await page.getByText('The microphone is not available').waitFor();
  await capture('microphone-failed');

  await playIntoMicrophone(page, 466.5);
  await pressButton(page, 'Start listening');
  await page.getByText('In tune').waitFor();
  await capture('tuner');
  await pressButton(page, 'Play reference tone');
  await getButton(page, 'Stop reference tone').waitFor();
  await capture('reference-tone');
  await pressButton(page, 'Stop reference tone');

  // A tablet in landscape shows both tools and has no selector.
  const selector = page.getByRole('radio', { name: 'Metronome' });
  if (await selector.isVisible()) await selector.click();
  await pressButton(page, 'Start');
  // A beat is lit only once the click has started to play.
  await getButton(page, 'Remove the accent').locator('[style*="opacity: 1"]').first().waitFor();
  await capture('metronome');

  await openTab(page, 'Library');
  await getScoreRow(page, 'After You’ve Gone').hover();
  await page.mouse.wheel(0, 5000);
  await getScoreRow(page, 'Whispering').waitFor();
  await capture('floating-metronome');
  await pressButton(page, 'Stop metronome');

  await visitTrackError(page, capture);
}

export const toolTours = [{ name: 'tools', library: createDemoLibrary(), run: visitTools }];
