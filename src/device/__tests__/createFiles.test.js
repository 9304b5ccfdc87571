import { Directory, File, FileMode } from 'expo-file-system';

import { createFiles } from '../createFiles';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  Paths: { availableDiskSpace: 42, join: (...segments) => segments.join('') },
}));

const files = createFiles('file:///documents/');

let calls;
let handle;
let file;
beforeEach(() => {
  calls = [];
  handle = { size: 10, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
  file = {
    exists: true,
    size: 10,
    parentDirectory: { create: () => calls.push('create directory') },
    create: () => calls.push('create file'),
    copy: jest.fn(async () => calls.push('copy')),
    delete: jest.fn(),
    open: (mode) => calls.push(`open ${mode}`) && handle,
  };
  File.mockReset().mockReturnValue(file);
  Directory.mockReturnValue(file);
});

test('resolves a path against the root directory', async () => {
  await files.getSize('files/a.pdf');
  expect(File).toHaveBeenCalledWith('file:///documents/files/a.pdf');
});

test('encodes the brackets of a file name', async () => {
  await files.getSize('Avalon[live].pdf');
  expect(File).toHaveBeenCalledWith('file:///documents/Avalon%5Blive%5D.pdf');
});

test('gives a missing file the size null', async () => {
  file.exists = false;
  expect(await files.getSize('files/a.pdf')).toBeNull();
});

test('creates the directory and the file before opening it for writing', async () => {
  await files.openWriter('files/a.pdf');
  expect(calls).toEqual(['create directory', 'create file', `open ${FileMode.WriteOnly}`]);
});

test('seeks before each read', async () => {
  handle.readBytes.mockImplementation((byteCount) => [handle.offset, byteCount]);
  const reader = await files.openReader('files/a.pdf');
  expect(await reader.read(4, 2)).toEqual([4, 2]);
});

test('creates the destination directory before a copy', async () => {
  await files.copyFromUri('file:///cache/a.pdf', 'files/a.pdf');
  expect(calls).toEqual(['create directory', 'copy']);
});

test.each(['delete', 'deleteUri', 'deleteDirectory'])('%s skips a missing entry', async (name) => {
  file.exists = false;
  await files[name]('a');
  expect(file.delete).not.toHaveBeenCalled();
});

test('turns a synchronous write error into a rejection', async () => {
  handle.writeBytes.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  const writer = await files.openWriter('files/a.pdf');
  await expect(writer.write(Uint8Array.of(1))).rejects.toThrow('ENOSPC');
});
