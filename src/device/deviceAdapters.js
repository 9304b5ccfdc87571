import { Paths } from 'expo-file-system';

import { audio } from './audio';
import { camera } from './camera';
import { createFiles } from './createFiles';
import { documentPicker } from './documentPicker';
import { incomingFiles } from './incomingFiles';
import { keyEvents } from './keyEvents';
import { microphone } from './microphone';
import { openDatabase } from './openDatabase';
import { pdf } from './pdf';
import { sharing } from './sharing';
import { typesetting } from './typesetting';

export const deviceAdapters = {
  audio,
  cacheFiles: createFiles(Paths.cache),
  camera,
  documentPicker,
  files: createFiles(Paths.document),
  incomingFiles,
  keyEvents,
  microphone,
  openDatabase,
  pdf,
  sharing,
  typesetting,
};
