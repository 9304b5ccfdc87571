import { formatEventDate } from './eventDates';
import { getItemKey, listSetlistRows } from './setlistItems';

function formatRow({ item, songNumber }) {
  if (item.kind === 'heading') return `\n-- ${item.title} --`;
  const details = [getItemKey(item), item.capoFret && `capo ${item.capoFret}`].filter(Boolean);
  return [
    `${songNumber}. ${item.title}`,
    details.length > 0 ? ` (${details.join(', ')})` : '',
    item.performanceNote ? ` - ${item.performanceNote.replace(/\s+/g, ' ')}` : '',
  ].join('');
}

/**
 * Writes a setlist for a chat, in a form that `matchSetlistText` reads back.
 *
 * @example formatSetlistText(setlist) // 'Friday Gig\n\n1. Blue Moon (F, capo 3) - Ines'
 */
export function formatSetlistText({ name, eventDate, items }) {
  const header = eventDate ? `${name}\n${formatEventDate(eventDate)}` : name;
  return `${header}\n\n${listSetlistRows(items).map(formatRow).join('\n').trimStart()}`;
}
