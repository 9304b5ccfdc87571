import { getRotatedSize, planImageEdit } from '../../src/lib/import/images/imageEdits';
import { documentPicker } from './documentPicker';

function drawEditedImage(bitmap, edit) {
  const { rotationDegrees = 0 } = edit;
  const rotatedSize = getRotatedSize(bitmap, rotationDegrees);
  const { crop, outputSize } = planImageEdit(rotatedSize, edit);
  const canvas = new OffscreenCanvas(outputSize.width, outputSize.height);
  const context = canvas.getContext('2d');
  context.scale(outputSize.width / crop.width, outputSize.height / crop.height);
  context.translate(rotatedSize.width / 2 - crop.originX, rotatedSize.height / 2 - crop.originY);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  return canvas;
}

/** A file chooser stands in for the camera. Blocking the site's camera permission denies it. */
export const camera = {
  async requestPermission() {
    return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
  },
  openSettings: async () => window.alert('On a device, this opens the system settings.'),
  takePhotos: () => documentPicker.pickFiles(),
  pickPhotos: () => documentPicker.pickFiles({ isMultiple: true }),
  getInterruptedPhotos: async () => [],

  async editImage(uri, edit) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const canvas = drawEditedImage(bitmap, edit);
    bitmap.close();
    const blob = await canvas.convertToBlob({
      type: `image/${edit.format}`,
      quality: edit.quality,
    });
    const { width, height } = canvas;
    return { uri: URL.createObjectURL(blob), width, height, byteCount: blob.size };
  },
};
