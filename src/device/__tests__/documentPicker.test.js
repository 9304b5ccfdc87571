import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

test('offers files of every type', async () => {
  await documentPicker.pickFiles({ isMultiple: true });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', multiple: true });
});

test('gives no files on cancel', async () => {
  expect(await documentPicker.pickFiles()).toEqual([]);
});

test('gives the URI, name and size of each file', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///1', name: 'a.pdf', size: 7 }] });
  expect(await documentPicker.pickFiles()).toEqual([
    { uri: 'file:///1', name: 'a.pdf', byteCount: 7 },
  ]);
});
