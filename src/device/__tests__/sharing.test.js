import { Directory, File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from '../sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
}));

const EXPORT = { uri: 'file:///cache/a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' };

const copy = jest.fn();
beforeEach(() => File.mockReturnValue({ copy: copy.mockReset() }));

test('shares a file with its MIME type', async () => {
  await sharing.shareFile(EXPORT);
  expect(shareAsync).toHaveBeenCalledWith(EXPORT.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});

test('saves a file into the picked directory', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue('directory');
  await sharing.saveFile(EXPORT);
  expect(copy).toHaveBeenCalledWith('directory');
});

test('reports a cancelled directory picker as not saved', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  Directory.pickDirectoryAsync.mockRejectedValue({ code });
  expect(await sharing.saveFile(EXPORT)).toBe(false);
});

test('rejects when the copy fails', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue('directory');
  copy.mockRejectedValue(new Error('ENOSPC'));
  await expect(sharing.saveFile(EXPORT)).rejects.toThrow('ENOSPC');
});

test('treats a closed print dialog as no error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(sharing.printPdf(EXPORT)).resolves.toBeUndefined();
});

test('rejects when printing fails', async () => {
  printAsync.mockRejectedValue(new Error('printing failed'));
  await expect(sharing.printPdf(EXPORT)).rejects.toThrow('printing failed');
});
