import { createEmitter } from '../src/lib/createEmitter';
import { createPickedFile } from './createMemoryFiles';
import { LANDSCAPE_JPEG_BYTES } from './sampleImages';

export function createPhoto(name = 'Photo.jpg') {
  return createPickedFile(name, LANDSCAPE_JPEG_BYTES);
}

/** A permitted camera that returns one photo each time. Every edit gives the same small JPEG. */
export function createFakeCamera() {
  return {
    requestPermission: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
    takePhotos: jest.fn(async () => [createPhoto()]),
    pickPhotos: jest.fn(async () => []),
    getInterruptedPhotos: jest.fn(async () => []),
    editImage: jest.fn(async () => ({ ...createPhoto(), width: 8, height: 4 })),
  };
}

/** `initialFile` starts the app, and `openFile(pickedFile)` arrives while it runs. */
export function createFakeIncomingFiles(initialFile) {
  const { emit, subscribe } = createEmitter();
  const filesByUrl = new Map([[initialFile?.uri, initialFile]]);
  return {
    getInitialUrl: async () => initialFile?.uri ?? null,
    copyFile: async (url) => filesByUrl.get(url),
    subscribe,
    openFile(pickedFile) {
      filesByUrl.set(pickedFile.uri, pickedFile);
      emit(pickedFile.uri);
    },
  };
}
