const filesByUrl = new Map();

/** Dropping a file on the preview stands in for "Open with Gigstave". */
export const incomingFiles = {
  getInitialUrl: async () => null,

  subscribe(onUrl) {
    const abortController = new AbortController();
    const { signal } = abortController;
    function handleDrop(event) {
      event.preventDefault();
      for (const file of event.dataTransfer.files) {
        const url = URL.createObjectURL(file);
        filesByUrl.set(url, { uri: url, name: file.name, byteCount: file.size });
        onUrl(url);
      }
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => abortController.abort();
  },

  copyFile: async (url) => filesByUrl.get(url),
};
