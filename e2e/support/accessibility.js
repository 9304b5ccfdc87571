import AxeBuilder from '@axe-core/playwright';

const MIN_CONTRAST_RATIO = 4.5;

// The axe rules for names, labels and contrast. Its other rules are about HTML, which a phone lacks.
const RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-meter-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'empty-heading',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
  'svg-img-alt',
];

// By default, axe accepts 3:1 for large text and skips a single character, such as a key.
const CONTRAST_OPTIONS = {
  contrastRatio: {
    normal: { expected: MIN_CONTRAST_RATIO },
    large: { expected: MIN_CONTRAST_RATIO },
  },
  ignoreLength: true,
};

/**
 * Runs in the page, after axe. Returns the contrast ratio of each element of `selectors` against the
 * backgrounds of its ancestors. SVG text is omitted, because shapes paint its background.
 */
function measureContrastRatios(selectors) {
  const { Color, flattenColors, getContrast } = window.axe.commons.color;
  const parseColor = (cssColor) => new Color().parseString(cssColor);

  function compositeOverAncestors(element, cssColor) {
    let color = parseColor(cssColor);
    for (let node = element; node; node = node.parentElement) {
      const { backgroundColor, opacity } = getComputedStyle(node);
      color = flattenColors(color, parseColor(backgroundColor));
      color.alpha *= Number(opacity);
    }
    return color;
  }

  return (
    selectors
      .map((selector) => document.querySelector(selector))
      .filter((element) => element instanceof HTMLElement)
      // The metronome's light can go out between axe's run and this one.
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .map((element) => ({
        text: element.textContent,
        ratio: getContrast(
          compositeOverAncestors(element, 'transparent'),
          compositeOverAncestors(element, getComputedStyle(element).color),
        ),
      }))
  );
}

/** axe gives no result for text that another layer overlaps, which includes the viewer's controls. */
async function listOverlappedTextViolations(page, incompleteResults) {
  const selectors = incompleteResults
    .filter(({ id }) => id === 'color-contrast')
    .flatMap(({ nodes }) => nodes)
    // 'nonBmp' marks a character of the icon font.
    .filter(({ any: [check] }) => check.data?.messageKey !== 'nonBmp')
    .map(({ target: [selector] }) => selector);
  const measurements = await page.evaluate(measureContrastRatios, selectors);
  return measurements
    .filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO)
    .map(({ text, ratio }) => `color-contrast: "${text}" has ${ratio.toFixed(2)}:1`);
}

/** Resolves to a description of each missing name or label and each low-contrast text on `page`. */
export async function listAccessibilityViolations(page) {
  const { violations, incomplete } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      runOnly: RULE_IDS,
      resultTypes: ['violations', 'incomplete'],
      checks: { 'color-contrast': { options: CONTRAST_OPTIONS } },
    })
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    ),
    ...(await listOverlappedTextViolations(page, incomplete)),
  ];
}
