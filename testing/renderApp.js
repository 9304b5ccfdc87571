import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { createTestStorage } from './createTestStorage';
import { createFakeAudio, createFakeMicrophone } from './fakeAudio';
import { createFakeCamera, createFakeIncomingFiles } from './fakeImportAdapters';
import { createFakeKeyEvents } from './fakeKeyEvents';
import { createFakePdf } from './fakePdf';
import { createFakeTypesetting } from './fakeTypesetting';

/** Returns fake adapters over `storage`, which comes from `createTestStorage`. */
export function createFakeAdapters({ connection, files, cacheFiles }) {
  return {
    audio: createFakeAudio(),
    cacheFiles,
    camera: createFakeCamera(),
    documentPicker: { pickFiles: jest.fn(async () => []) },
    files,
    incomingFiles: createFakeIncomingFiles(),
    keyEvents: createFakeKeyEvents(),
    microphone: createFakeMicrophone(),
    openDatabase: async () => connection,
    pdf: createFakePdf(),
    sharing: {
      shareFile: jest.fn(async () => {}),
      saveFile: jest.fn(async () => true),
      printPdf: jest.fn(async () => {}),
    },
    typesetting: createFakeTypesetting(),
  };
}

/**
 * Renders the whole app at phone size and waits for the library. `library` is the argument of
 * `seedLibrary`; pass `storage` to prepare more than that, and `adapters` to replace fakes.
 */
export async function renderApp({ library, storage: givenStorage, adapters: overrides } = {}) {
  const storage = givenStorage ?? (await createTestStorage(library));
  const adapters = { ...createFakeAdapters(storage), ...overrides };
  render(<App adapters={adapters} />);
  await screen.findByRole('tab', { name: 'Library' });
  return { adapters, storage };
}
