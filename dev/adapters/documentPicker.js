/** Picks files with the browser's file input. URIs are blob URLs. */
export const documentPicker = {
  pickFiles({ isMultiple = false } = {}) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: isMultiple,
    });
    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve([]));
      input.addEventListener('change', () =>
        resolve(
          [...input.files].map((file) => ({
            uri: URL.createObjectURL(file),
            name: file.name,
            byteCount: file.size,
          })),
        ),
      );
      input.click();
    });
  },
};
