import { act, screen, waitFor } from '@testing-library/react-native';

import { createToneWav } from '../../../../testing/audioSignals';
import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestPlayback } from '../../../../testing/createTestPlayback';
import { createSetStorage, performSet, pressControl } from '../../../../testing/renderViewer';
import { attachBackingTrack } from '../../../services/backingTracks';

test('offers to replace a track that cannot be played', async () => {
  const storage = await createSetStorage({ scores: [{ id: 'avalon', title: 'Avalon' }] });
  const { session } = createTestPlayback();
  const pickedFile = createPickedFile('Band.wav', createToneWav());
  await attachBackingTrack(storage, { session, scoreId: 'avalon', pickedFile });
  const { audio } = (await performSet({ storage })).adapters;
  await waitFor(() => expect(audio.getPlayers()).toHaveLength(1));
  await act(async () => audio.getPlayers()[0].reportStatus({ errorMessage: 'Source error' }));

  await pressControl('Replace track');

  expect(await screen.findByRole('button', { name: 'Remove track' })).toBeOnTheScreen();
});
