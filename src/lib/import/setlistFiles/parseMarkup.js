import { DomHandler, Parser } from 'htmlparser2';

import { assertOccurrenceLimit, ImportError } from '../ImportError';

const MAX_ELEMENT_COUNT = 50_000;
// The parser is slow on stray end tags, comments, attributes and entities, which add no element.
const MAX_TOKEN_COUNT = 300_000;

/**
 * Parses HTML or XML into a DOM. Too much markup, or nesting beyond `maxDepth`, throws an
 * `ImportError` during the parse, so the readers can recurse.
 *
 * @example parseMarkup('<a/>', { isXml: true, maxDepth: 64 }).children[0].name // 'a'
 */
export function parseMarkup(text, { isXml, maxDepth }) {
  assertOccurrenceLimit(text, ['<', '&', '='], MAX_TOKEN_COUNT);

  class LimitedHandler extends DomHandler {
    depth = 0;
    elementCount = 0;

    onopentag(name, attributes) {
      this.depth += 1;
      if (this.depth > maxDepth) {
        throw new ImportError('tooLarge', `element depth must be at most ${maxDepth}`);
      }
      this.elementCount += 1;
      if (this.elementCount > MAX_ELEMENT_COUNT) {
        throw new ImportError('tooLarge', `elementCount must be at most ${MAX_ELEMENT_COUNT}`);
      }
      super.onopentag(name, attributes);
    }

    onclosetag() {
      this.depth -= 1;
      super.onclosetag();
    }
  }
  const handler = new LimitedHandler(undefined, { xmlMode: isXml });
  new Parser(handler, { xmlMode: isXml }).end(text);
  return handler.root;
}
