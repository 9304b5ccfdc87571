import { chooseFiles, pressButton } from './app';

/** Opens the Import screen from the library and chooses `files`, each `{ name, buffer }`. */
export async function importFiles(page, files) {
  await pressButton(page, 'Import');
  await chooseFiles(page, () => pressButton(page, 'Choose files'), files);
}

export function createTextFile(name, text) {
  return { name, buffer: Buffer.from(text) };
}
