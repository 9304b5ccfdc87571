import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { planImageEdit } from '../lib/import/images/imageEdits';

// Full quality skips the picker's own re-encoding. `editImage` compresses each photo afterwards.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

function listPickedFiles(result) {
  return (result?.assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? 'Photo',
    byteCount: fileSize,
  }));
}

/** Photos are temporary files, `{ uri, name, byteCount }`. A cancelled picker gives none. */
export const camera = {
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  takePhotos: async () => listPickedFiles(await launchCameraAsync(PICKER_OPTIONS)),

  async pickPhotos() {
    const options = { ...PICKER_OPTIONS, allowsMultipleSelection: true, orderedSelection: true };
    return listPickedFiles(await launchImageLibraryAsync(options));
  },

  /** Resolves to the photos of a picker that Android left open when it killed the app. */
  getInterruptedPhotos: async () => listPickedFiles(await getPendingResultAsync()),

  /**
   * Applies EXIF orientation, `edit.rotationDegrees` and `planImageEdit`, and writes a temporary file in
   * `edit.format`. Resolves to `{ uri, width, height, byteCount }`.
   */
  async editImage(uri, edit) {
    // Decoded photos are tens of megabytes of native memory, which the collector does not see.
    const sharedObjects = [];
    const retainObject = (sharedObject) => {
      sharedObjects.push(sharedObject);
      return sharedObject;
    };
    try {
      const context = retainObject(ImageManipulator.manipulate(uri));
      if (edit.rotationDegrees) context.rotate(edit.rotationDegrees);
      // The crop is planned from the rendered size, since one pixel too many makes it throw.
      const rotatedImage = retainObject(await context.renderAsync());
      const { crop, outputSize } = planImageEdit(rotatedImage, edit);
      if (edit.cropBox) context.crop(crop);
      if (outputSize.width !== crop.width) context.resize(outputSize);
      const editedImage = retainObject(await context.renderAsync());
      const saved = await editedImage.saveAsync({
        format: SAVE_FORMATS[edit.format],
        compress: edit.quality,
      });
      const { width, height } = saved;
      return { uri: saved.uri, width, height, byteCount: new File(saved.uri).size };
    } finally {
      sharedObjects.forEach((sharedObject) => sharedObject.release());
    }
  },
};
