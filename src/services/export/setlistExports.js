import { strToU8 } from 'fflate';

import { formatSetlistText } from '../../lib/setlists/formatSetlistText';
import { createGigset } from '../../lib/setlists/gigset';
import { createFileName } from '../../lib/text/fileNames';
import { writeExportFile } from '../files/exportFiles';

async function writeTextExport(cacheFiles, { fileName, text, mimeType }) {
  return { uri: await writeExportFile(cacheFiles, fileName, strToU8(text)), fileName, mimeType };
}

/** Writes a setlist as a .gigset, and resolves to the argument of `sharing.shareFile`. */
export function exportGigset({ cacheFiles }, setlist) {
  return writeTextExport(cacheFiles, {
    fileName: createFileName(setlist.name, 'gigset'),
    text: JSON.stringify(createGigset(setlist)),
    // The type that the Android intent filter accepts for the app’s own formats.
    mimeType: 'application/octet-stream',
  });
}

/** Writes a setlist as plain text, and resolves to the argument of `sharing.shareFile`. */
export function exportSetlistText({ cacheFiles }, setlist) {
  return writeTextExport(cacheFiles, {
    fileName: createFileName(setlist.name, 'txt'),
    text: formatSetlistText(setlist),
    mimeType: 'text/plain',
  });
}
