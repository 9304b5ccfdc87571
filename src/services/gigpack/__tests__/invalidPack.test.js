import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFullStorage } from '../../../../testing/createFullStorage';
import { createPickedFile } from '../../../../testing/createMemoryFiles';
import { createTestStorage } from '../../../../testing/createTestStorage';
import { backUpStorage, restoreUri } from '../../../../testing/gigpacks';
import { readAllBytes } from '../../files/fileBytes';

let backupBytes;
beforeAll(async () => {
  const storage = await createFullStorage();
  backupBytes = await readAllBytes(await storage.files.openUri(await backUpStorage(storage)));
});

function editEntries(edit) {
  const entries = unzipSync(backupBytes);
  edit(entries);
  return zipSync(entries, { level: 0 });
}

function editJsonEntry(entryName, edit) {
  return editEntries((entries) => {
    const value = JSON.parse(strFromU8(entries[entryName]));
    edit(value);
    entries[entryName] = strToU8(JSON.stringify(value));
  });
}

async function expectRefusal(bytes, code) {
  const storage = await createTestStorage();
  const restoring = restoreUri(storage, createPickedFile('a.gigpack', bytes).uri);
  await expect(restoring).rejects.toMatchObject({ name: 'ImportError', code });
  expect(storage.files.listPaths()).toEqual([]);
}

test('refuses an empty file', () => expectRefusal('', 'damaged'));

test('refuses a truncated archive', () => expectRefusal(backupBytes.slice(0, -100), 'damaged'));

test('refuses a ZIP without a manifest', () =>
  expectRefusal(zipSync({ 'a.txt': strToU8('a') }), 'damaged'));

test('says that a pack is from a newer version', () =>
  expectRefusal(
    editJsonEntry('gigpack.json', (manifest) => Object.assign(manifest, { version: 2 })),
    'newerVersion',
  ));

test('refuses a file whose content does not match its hash', () =>
  expectRefusal(
    editEntries((entries) => entries[Object.keys(entries).at(-1)].fill(0)),
    'damaged',
  ));

test('refuses a pack that lacks a listed file', () =>
  expectRefusal(
    editEntries((entries) => delete entries[Object.keys(entries).at(-1)]),
    'damaged',
  ));

test('refuses a score without content', () =>
  expectRefusal(
    editJsonEntry('scores/0.json', ([chart]) => Object.assign(chart, { source: null })),
    'damaged',
  ));

test('refuses an extension that is a path', () =>
  expectRefusal(
    editJsonEntry('gigpack.json', ({ files }) => Object.assign(files[0], { extension: '/../a' })),
    'damaged',
  ));

test('ignores an entry that the manifest does not list', async () => {
  const bytes = editEntries((entries) => Object.assign(entries, { '../extra.db': strToU8('a') }));
  const storage = await createTestStorage();
  await restoreUri(storage, createPickedFile('a.gigpack', bytes).uri);
  expect(storage.files.listPaths().filter((path) => !/^files\/[\w-]+\.\w+$/.test(path))).toEqual(
    [],
  );
});
