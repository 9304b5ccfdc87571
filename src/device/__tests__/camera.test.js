import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { camera } from '../camera';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 900 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///a.jpg', fileName: null, fileSize: 5 }],
};
const EDIT = { format: 'jpeg', quality: 0.8, maxSidePixels: 1000 };

function mockManipulator() {
  const operations = [];
  const recordOperation = (name) => (argument) => operations.push([name, argument]);
  const image = {
    width: 3000,
    height: 4000,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///edited.jpg', width: 10, height: 20 })),
  };
  const context = {
    rotate: recordOperation('rotate'),
    crop: recordOperation('crop'),
    resize: recordOperation('resize'),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, operations };
}

test('reports a denied permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await camera.requestPermission()).toBe(false);
});

test('returns a photo as a picked file', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  expect(await camera.takePhotos()).toEqual([
    { uri: 'file:///a.jpg', name: 'Photo', byteCount: 5 },
  ]);
});

test('returns no photo when the camera is cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.takePhotos()).toEqual([]);
});

test('picks several photos in the order of selection', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  await camera.pickPhotos();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true }),
  );
});

test.each([
  [PICKER_RESULT, 1],
  [null, 0],
  [{ code: 'ERR', message: 'Activity failed' }, 0],
])('recovers the photos of the pending result %j', async (pendingResult, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
  expect(await camera.getInterruptedPhotos()).toHaveLength(expectedCount);
});

test('rotates, then crops in rotated pixels, then resizes', async () => {
  const { operations } = mockManipulator();
  const cropBox = { left: 0.5, top: 0, right: 1, bottom: 0.5 };
  await camera.editImage('file:///a.jpg', { ...EDIT, rotationDegrees: 90, cropBox });
  expect(operations).toEqual([
    ['rotate', 90],
    ['crop', { originX: 1500, originY: 0, width: 1500, height: 2000 }],
    ['resize', { width: 750, height: 1000 }],
  ]);
});

test('returns the saved file with its size', async () => {
  mockManipulator();
  expect(await camera.editImage('file:///a.jpg', EDIT)).toEqual({
    uri: 'file:///edited.jpg',
    width: 10,
    height: 20,
    byteCount: 900,
  });
});

test('releases the native objects when saving fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('write failed'));
  await expect(camera.editImage('file:///a.jpg', EDIT)).rejects.toThrow('write failed');
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});
