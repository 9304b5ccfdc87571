import { registerRootComponent } from 'expo';

import { App } from '../App';
import { audio } from './adapters/audio';
import { camera } from './adapters/camera';
import { documentPicker } from './adapters/documentPicker';
import { cacheFiles, files } from './adapters/files';
import { incomingFiles } from './adapters/incomingFiles';
import { keyEvents } from './adapters/keyEvents';
import { microphone } from './adapters/microphone';
import { openDatabase } from './adapters/openDatabase';
import { pdf } from './adapters/pdf';
import { sharing } from './adapters/sharing';
import { typesetting } from './adapters/typesetting';

const previewAdapters = {
  audio,
  cacheFiles,
  camera,
  documentPicker,
  files,
  incomingFiles,
  keyEvents,
  microphone,
  openDatabase,
  pdf,
  sharing,
  typesetting,
};

registerRootComponent(() => <App adapters={previewAdapters} />);
