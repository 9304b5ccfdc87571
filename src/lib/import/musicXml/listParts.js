import { ImportError } from '../ImportError';
import { normalizeText, findChild, getChildNumber, getChildText, listChildren } from './elements';

export const MAX_PART_COUNT = 200;
export const MAX_PART_MEASURE_COUNT = 200_000;
const MAX_STAVES_PER_PART = 8;
// Finale writes this when the user gave no name.
const PLACEHOLDER_NAME = 'MusicXML Part';

// The reader keeps a staff for every measure of every part, however little the file says of it.
function assertScoreSize(partCount, measureCount) {
  if (partCount > MAX_PART_COUNT || partCount * measureCount > MAX_PART_MEASURE_COUNT) {
    throw new ImportError(
      'tooLarge',
      `score is too large: partCount ${partCount}, measureCount ${measureCount}`,
    );
  }
}

function listPartwiseBodies(root) {
  const bodies = listChildren(root, 'part').map((part) => ({
    id: part.attributes.id,
    measureElements: listChildren(part, 'measure'),
  }));
  const measureCount = bodies.reduce(
    (count, body) => Math.max(count, body.measureElements.length),
    0,
  );
  assertScoreSize(bodies.length, measureCount);
  return bodies;
}

function listTimewiseBodies(root) {
  const measures = listChildren(root, 'measure');
  const listIds = (measure) => listChildren(measure, 'part').map(({ attributes }) => attributes.id);
  const ids = [...new Set(measures.flatMap(listIds))];
  assertScoreSize(ids.length, measures.length);
  return ids.map((id) => ({
    id,
    measureElements: measures.map((measure) => ({
      attributes: measure.attributes,
      children:
        listChildren(measure, 'part').find((part) => part.attributes.id === id)?.children ?? [],
    })),
  }));
}

function readName(scorePart, name) {
  const text = normalizeText(getChildText(scorePart, name) ?? '').replaceAll('\n', ' ');
  return text === PLACEHOLDER_NAME ? '' : text;
}

/** Returns the names and the outermost bracket of each entry in the `part-list`, in its order. */
function listPartHeaders(root) {
  const headers = [];
  let bracket = null;
  findChild(root, 'part-list')?.children.forEach((element, index) => {
    const { type, number = '1', id } = element.attributes;
    if (element.name === 'score-part') {
      const abbreviation = readName(element, 'part-abbreviation') || undefined;
      headers.push({
        id,
        name: readName(element, 'part-name'),
        abbreviation,
        bracketIndex: bracket?.index,
      });
    } else if (
      type === 'start' &&
      !bracket &&
      (getChildText(element, 'group-symbol') ?? 'none') !== 'none'
    ) {
      bracket = { number, index };
    } else if (type === 'stop' && bracket?.number === number) {
      bracket = null;
    }
  });
  return headers;
}

function countStaves(measureElements) {
  const staffCount = measureElements
    .flatMap((measure) => listChildren(measure, 'attributes'))
    .reduce((count, attributes) => Math.max(count, getChildNumber(attributes, 'staves') ?? 1), 1);
  return Math.min(MAX_STAVES_PER_PART, Math.round(staffCount));
}

/**
 * Returns the parts of a partwise or timewise score in printed order, as `{ part, measureElements }`.
 * Ids are numbered afresh, because a file may omit or repeat them.
 */
export function listParts(root) {
  const headers = listPartHeaders(root);
  const bodies =
    root.name === 'score-partwise' ? listPartwiseBodies(root) : listTimewiseBodies(root);
  return bodies
    .map(({ id, measureElements }, index) => {
      const headerIndex =
        id === undefined ? index : headers.findIndex((header) => header.id === id);
      return {
        measureElements,
        headerIndex: headerIndex < 0 ? headers.length + index : headerIndex,
      };
    })
    .filter(({ measureElements }) => measureElements.length > 0)
    .sort((first, second) => first.headerIndex - second.headerIndex)
    .map(({ measureElements, headerIndex }, index) => ({
      part: {
        name: '',
        ...headers[headerIndex],
        id: `P${index + 1}`,
        staffCount: countStaves(measureElements),
      },
      measureElements,
    }));
}
