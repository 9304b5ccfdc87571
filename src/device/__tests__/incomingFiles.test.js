import { Directory, File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { incomingFiles } from '../incomingFiles';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

let source;
beforeEach(() => {
  source = { copy: jest.fn(async () => {}), delete: jest.fn() };
  File.mockReturnValue(source);
  Directory.mockReturnValue({
    create: jest.fn(),
    list: () => [{ uri: 'file:///cache/Avalon.pdf', name: 'Avalon.pdf', size: 7 }],
  });
});

test.each([
  ['content://downloads/12', 'content://downloads/12'],
  ['exp+gigstave://expo-development-client', null],
  [null, null],
])('reads the launch URL %s as %s', async (url, expected) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  expect(await incomingFiles.getInitialUrl()).toBe(expected);
});

test('passes on only file URLs while the app runs', () => {
  const addListener = jest
    .spyOn(Linking, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() });
  const onUrl = jest.fn();
  incomingFiles.subscribe(onUrl);
  const [, listener] = addListener.mock.lastCall;
  listener({ url: 'gigstave://library' });
  listener({ url: 'file:///Inbox/a.pdf' });
  expect(onUrl.mock.calls).toEqual([['file:///Inbox/a.pdf']]);
});

test('returns the copy under its display name', async () => {
  expect(await incomingFiles.copyFile('content://downloads/12')).toEqual({
    uri: 'file:///cache/Avalon.pdf',
    name: 'Avalon.pdf',
    byteCount: 7,
  });
});

test('deletes an Inbox copy on iOS only', async () => {
  await incomingFiles.copyFile('file:///app/Documents/Inbox/Avalon.pdf');
  expect(source.delete).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('never deletes a file outside the Inbox', async () => {
  await incomingFiles.copyFile('file:///storage/Music/Avalon.pdf');
  expect(source.delete).not.toHaveBeenCalled();
});

test('keeps the Inbox copy when copying fails', async () => {
  source.copy.mockRejectedValue(new Error('copy failed'));
  await expect(incomingFiles.copyFile('file:///app/Inbox/a.pdf')).rejects.toThrow('copy failed');
  expect(source.delete).not.toHaveBeenCalled();
});
