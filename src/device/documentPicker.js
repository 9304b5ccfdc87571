import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /** Resolves to temporary copies of the chosen files, or to an empty array on cancel. */
  async pickFiles({ isMultiple = false } = {}) {
    // iOS filters by MIME type only, and most music formats have none.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: isMultiple });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, byteCount: size }));
  },
};
