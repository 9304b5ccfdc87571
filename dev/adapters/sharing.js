function downloadFile({ uri, fileName }) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Downloads what the phone would share, save or print. */
export const sharing = {
  shareFile: async (file) => downloadFile(file),
  async saveFile(file) {
    downloadFile(file);
    return true;
  },
  printPdf: async ({ uri }) => downloadFile({ uri, fileName: 'Print.pdf' }),
};
