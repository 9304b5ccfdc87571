import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const sharing = {
  /** Opens the system share sheet. Receivers see the last segment of `uri` as the file's name. */
  async shareFile({ uri, fileName, mimeType }) {
    await shareAsync(uri, { mimeType, dialogTitle: fileName });
  },

  async printPdf({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
};
