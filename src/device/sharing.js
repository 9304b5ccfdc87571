import { Directory, File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export const sharing = {
  /** Opens the system share sheet. Receivers see the last segment of `uri` as the file's name. */
  async shareFile({ uri, fileName, mimeType }) {
    await shareAsync(uri, { mimeType, dialogTitle: fileName });
  },

  /** Copies a file into a directory that the user picks. Resolves to false on cancel. */
  async saveFile({ uri }) {
    try {
      await new File(uri).copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes(error.code)) return false;
      throw error;
    }
  },

  async printPdf({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};
