function downloadFile({ uri, fileName }) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Downloads what the phone would share or print. */
export const sharing = {
  shareFile: async (file) => downloadFile(file),
  printPdf: async ({ uri }) => downloadFile({ uri, fileName: 'Print.pdf' }),
};
