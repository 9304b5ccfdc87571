import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

const FILE_URL_PATTERN = /^(?:file|content):/;
const INBOX_FILE_PATTERN = /[/-]Inbox\/[^/]+$/;

/** The files that another app opens with Gigstave. */
export const incomingFiles = {
  /** Resolves to the URL of the file that started the app, or null. */
  async getInitialUrl() {
    const url = await Linking.getInitialURL();
    return FILE_URL_PATTERN.test(url) ? url : null;
  },

  /** Calls `onUrl` for each file that arrives while the app runs. */
  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (FILE_URL_PATTERN.test(url)) onUrl(url);
    });
    return () => subscription.remove();
  },

  /** Resolves to a temporary copy, `{ uri, name, byteCount }`. Access to `url` soon expires. */
  async copyFile(url) {
    // Only a copy into an empty directory reveals the display name of a content:// file.
    const directory = new Directory(Paths.cache, 'incoming', randomUUID());
    directory.create({ intermediates: true });
    const source = new File(url);
    await source.copy(directory);
    // iOS hands over a copy in the app's Inbox. Any other file belongs to the user.
    if (Platform.OS === 'ios' && INBOX_FILE_PATTERN.test(url)) source.delete();
    const [copy] = directory.list();
    return { uri: copy.uri, name: copy.name, byteCount: copy.size };
  },
};
