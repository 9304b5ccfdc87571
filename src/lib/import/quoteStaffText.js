/**
 * Returns `text` as one staff-text token of chart source, or '' when it is blank.
 *
 * @example quoteStaffText(' drums  "in" ') // `"drums 'in'"`
 */
export function quoteStaffText(text) {
  const safeText = text.replace(/["“”]/g, "'").replaceAll('|', '/').replace(/\s+/g, ' ').trim();
  return safeText && `"${safeText}"`;
}
