import { act, screen, waitFor } from '@testing-library/react-native';

import { createToneWav } from '../../../../testing/audioSignals';
import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestPlayback } from '../../../../testing/createTestPlayback';
import { createSetStorage, performSet, pressControl } from '../../../../testing/renderViewer';
import { attachBackingTrack } from '../../../services/backingTracks';

async function performTrack(items) {
  const storage = await createSetStorage({ scores: [{ id: 'avalon', title: 'Avalon' }], items });
  const { session } = createTestPlayback();
  const pickedFile = createPickedFile('Band.wav', createToneWav());
  await attachBackingTrack(storage, { session, scoreId: 'avalon', pickedFile });
  const performance = await performSet({ storage });
  await waitFor(() => expect(performance.adapters.audio.getPlayers()).toHaveLength(1));
  return performance;
}

test('offers to replace a track that cannot be played', async () => {
  const { audio } = (await performTrack(['Avalon'])).adapters;
  await act(async () => audio.getPlayers()[0].reportStatus({ errorMessage: 'Source error' }));

  await pressControl('Replace track');

  expect(await screen.findByRole('button', { name: 'Remove track' })).toBeOnTheScreen();
});

test('stops the track when the next song of the set has the same score', async () => {
  const { adapters, pressKey } = await performTrack(['Avalon', 'Avalon']);
  await pressControl('Play track');
  await waitFor(() => expect(adapters.audio.getPlayingPlayers()).toHaveLength(1));

  await pressKey('PageDown');

  await waitFor(() => expect(adapters.audio.getPlayingPlayers()).toEqual([]));
});
