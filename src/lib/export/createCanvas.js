import { PAGE_COLORS } from '../../constants/pageColors';
import { convertSvgPath, formatNumbers } from './convertSvgPath';

/** The colour of each role on paper. */
export const PRINT_COLORS = { ...PAGE_COLORS.day, background: '#FFFFFF' };

/**
 * Returns the RGB operands of a colour role.
 *
 * @example formatColor('background') // '1 1 1'
 */
export function formatColor(role) {
  const channels = PRINT_COLORS[role].match(/\w\w/g);
  return formatNumbers(channels.map((channel) => parseInt(channel, 16) / 255));
}

/**
 * Collects a content stream and its resources, for a page or a form XObject of the pdf-lib
 * `context`. Callers draw in page units, with y downwards.
 *
 * @example createCanvas(pdfDocument.context).drawPath({ d: 'M0 0h4v2z', color: 'red', opacity: 1 })
 */
export function createCanvas(context) {
  const operators = [];
  const resources = { ExtGState: {}, Font: {}, XObject: {} };

  function write(...lines) {
    operators.push(...lines);
  }

  /** Adds an indirect object to a resource category, and returns its name as an operand. */
  function addResource(category, reference) {
    const name = `R${reference.objectNumber}`;
    resources[category][name] = reference;
    return `/${name}`;
  }

  /** Draws a path of `mergeShapes`. */
  function drawPath({ d, color, opacity, strokeWidth }) {
    const opacityName = `Opacity${Math.round(opacity * 100)}`;
    resources.ExtGState[opacityName] = { ca: opacity, CA: opacity };
    write('q', `/${opacityName} gs`);
    if (strokeWidth === undefined) {
      write(`${formatColor(color)} rg`, convertSvgPath(d), 'f');
    } else {
      const style = `${formatColor(color)} RG ${formatNumbers([strokeWidth])} w 1 J 1 j`;
      write(style, convertSvgPath(d), 'S');
    }
    write('Q');
  }

  /** Draws an image or a form through `matrix`. `clipBox` is in the coordinates of the XObject. */
  function drawXObject(reference, matrix, clipBox) {
    write('q', `${formatNumbers(matrix)} cm`);
    if (clipBox) {
      write(`${formatNumbers([clipBox.x, clipBox.y, clipBox.width, clipBox.height])} re W n`);
    }
    write(`${addResource('XObject', reference)} Do`, 'Q');
  }

  function registerStream(dictionary) {
    return context.register(context.flateStream(operators.join('\n'), dictionary));
  }

  return {
    write,
    addResource,
    drawPath,
    drawXObject,

    /** Stores the drawing as a form XObject, and returns its reference. */
    saveAsForm: ({ width, height }) =>
      registerStream({
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [0, 0, width, height],
        Resources: resources,
      }),

    /** Stores the drawing as the content of a pdf-lib page. */
    saveToPage({ node }) {
      node.set(context.obj('Contents'), registerStream());
      node.set(context.obj('Resources'), context.obj(resources));
    },
  };
}
