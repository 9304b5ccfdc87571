import { DomHandler, Parser } from 'htmlparser2';

import { ImportError } from '../ImportError';

/**
 * Parses HTML or XML into a DOM. Nesting beyond `maxDepth` throws an `ImportError` during the parse,
 * so that the readers can recurse.
 *
 * @example parseMarkup('<a/>', { isXml: true, maxDepth: 64 }).children[0].name // 'a'
 */
export function parseMarkup(text, { isXml, maxDepth }) {
  class DepthLimitedHandler extends DomHandler {
    depth = 0;

    onopentag(name, attributes) {
      this.depth += 1;
      if (this.depth > maxDepth) {
        throw new ImportError('tooLarge', `element depth must be at most ${maxDepth}`);
      }
      super.onopentag(name, attributes);
    }

    onclosetag() {
      this.depth -= 1;
      super.onclosetag();
    }
  }
  const handler = new DepthLimitedHandler(undefined, { xmlMode: isXml });
  new Parser(handler, { xmlMode: isXml }).end(text);
  return handler.root;
}
