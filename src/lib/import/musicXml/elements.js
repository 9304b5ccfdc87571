// Look-ups in the elements of parseMusicXml. Each accepts a missing element, so that they chain.

/** Returns the first child with a name. */
export function findChild(element, name) {
  return element?.children.find((child) => child.name === name);
}

/** Returns every child with a name. */
export function listChildren(element, name) {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the text of the first child with a name. */
export function getChildText(element, name) {
  return findChild(element, name)?.text;
}

/** Returns the number in the first child with a name, or undefined when there is none. */
export function getChildNumber(element, name) {
  const number = Number.parseFloat(getChildText(element, name));
  return Number.isFinite(number) ? number : undefined;
}

/** Returns false when the file marks an element as not printed. */
export function isPrinted(element) {
  return element.attributes['print-object'] !== 'no';
}

/** Returns whether an element is placed below the staff, or undefined when the file does not say. */
export function readIsBelow({ attributes }) {
  const side = attributes.placement ?? attributes.orientation;
  return side ? side === 'below' || side === 'under' : undefined;
}

/** Returns text without the private-use characters of music fonts, which the text fonts lack. */
export function normalizeText(text) {
  return text
    .replace(/[\uE000-\uF8FF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
}

/** Returns a table's own entry for a name read from a file, which may be 'constructor'. */
export function getOwnValue(table, name) {
  return Object.hasOwn(table, name) ? table[name] : undefined;
}

/** Returns an object without its undefined fields, which keeps the stored model small. */
export function omitUndefined(fields) {
  const result = {};
  for (const name in fields) {
    if (fields[name] !== undefined) result[name] = fields[name];
  }
  return result;
}
