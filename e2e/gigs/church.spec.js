import { createToneWav } from '../../testing/audioSignals';
import { getButton, launchApp, pressButton } from '../support/app';
import { createChordProFile } from '../support/gigFiles';
import { importFiles } from '../support/import';
import { selectOption } from '../support/markup';
import { createSetlist } from '../support/setlists';
import { expect, test } from '../support/test';
import { getShownPage, pressControl } from '../support/viewer';

const FILES = [
  createChordProFile({
    title: 'Amazing Grace',
    key: 'D',
    line: 'A[D]mazing [G]grace, how [A7]sweet',
    lineCount: 60,
  }),
  createChordProFile({
    title: 'Swing Low',
    key: 'D',
    line: 'Swing [D]low, sweet [G]chariot',
    lineCount: 4,
  }),
  { name: 'band.wav', buffer: Buffer.from(createToneWav({ durationSeconds: 100 })) },
];

async function setSongKey(page, title, key) {
  await pressButton(page, `Edit ${title}`);
  await page.getByRole('button', { name: 'Key for this gig' }).click();
  await selectOption(page, key);
  await getButton(page, `Key for this gig: ${key}`).waitFor();
}

test('a church guitarist plays Sunday’s keys with a capo, auto-scroll and a backing track', async ({
  page,
}) => {
  await launchApp(page);

  await test.step('import the songs and the track', async () => {
    await importFiles(page, FILES);
    await pressButton(page, 'Choose score');
    await page.getByRole('dialog').getByText('Amazing Grace').click();
    await page.getByText('Backing track for “Amazing Grace”').waitFor();
    await pressButton(page, 'Done');
  });

  await test.step('set the keys and a capo', async () => {
    await createSetlist(page, 'Sunday', ['Amazing Grace', 'Swing Low']);
    await setSongKey(page, 'Amazing Grace', 'B♭');
    await getButton(page, 'Increase capo').click({ clickCount: 3 });
    await expect(page.getByText('Capo 3 G shapes')).toBeVisible();
    await pressButton(page, 'Close');
    await setSongKey(page, 'Swing Low', 'E');
    await pressButton(page, 'Close');
  });

  await test.step('play with the track while the song scrolls', async () => {
    await pressButton(page, 'Perform');
    await expect(getButton(page, 'Key: B♭')).toBeVisible();
    await expect(getShownPage(page, 'Amazing Grace')).toHaveAccessibleName(/G.*C.*D7/);
    await pressControl(page, 'Display');
    await selectOption(page, 'Scroll');
    await pressButton(page, 'Close');
    await pressControl(page, 'Play track');

    const getPageTop = async () => (await getShownPage(page, 'Amazing Grace').boundingBox()).y;
    const initialTop = await getPageTop();
    await pressButton(page, 'Auto-scroll');
    await expect.poll(getPageTop).toBeLessThan(initialTop - 10);
    await expect(page.locator('audio')).toHaveJSProperty('paused', false);
  });

  await test.step('go on to the next song, which stops the track', async () => {
    await pressButton(page, 'Next song');
    await expect(getShownPage(page, 'Swing Low')).toHaveAccessibleName(/\[E\].*\[A\]/);
    await expect(page.locator('audio')).toHaveCount(0);
  });
});
