import { matchSetlistText } from '../matchSetlistText';
import { listTitles, SCORES } from './matchFixtures';

describe('chat apps', () => {
  const titles = ['Avalon', '3:10 to Yuma', 'Suite: The Old Mill', '12 to 4'];

  describe.each([
    ['WhatsApp Web', (name) => `[21:03, 14/03/2025] ${name}: `],
    ['WhatsApp without a year', (name) => `[14/03, 21:03] ${name}: `],
    ['WhatsApp for iOS', (name) => `\u200e[3/14/25, 9:03:15\u202fPM] ${name}: `],
    ['WhatsApp in Spanish', (name) => `14/3/2025 9:03 p.\u00a0m. - ${name}: `],
    ['WhatsApp in Finnish', (name) => `14.3.2025 klo 21.03 - ${name}: `],
    ['WhatsApp in Arabic', (name) => `١٤/٣/٢٠٢٥، ٩:٠٣ م - ${name}: `],
    ['an old WhatsApp', (name) => `14.03.25 21.03.15: ${name}: `],
    ['Telegram Desktop', (name) => `\n${name}, [14/03/2025 21:03]\n`],
    ['Telegram for macOS', (name) => `\n> ${name}:\n`],
    ['Telegram for Android', (name) => `\n${name}:\n`],
    ['Slack', (name) => `${name}\n  9:03 PM\n`],
    ['Slack with a repeated name', (name) => `${name}\n${name}\n21:03\n`],
    ['Slack with brackets', (name) => `${name}  [9:03 PM]\n`],
    ['Discord', (name) => `${name} — Yesterday at 9:03 PM\n`],
    ['Discord with a role', (name) => `${name}\nRole icon, Bass\n — 14/03/2025 21:03\n`],
  ])('%s', (appName, createHeader) => {
    const text = [
      createHeader('Mara Quill') + titles[0],
      titles[1],
      createHeader('Teo') + titles[2],
      titles[3],
    ].join('\r\n');

    test('gives the songs of the library', () => {
      expect(listTitles(text)).toEqual(titles);
    });

    test('gives the same titles as placeholders', () => {
      expect(listTitles(text, [])).toEqual(titles);
    });
  });

  test.each([
    '14/03/2025, 21:04 - Mara added Teo',
    '14/03/2025, 21:04 - Mara: <Media omitted>',
    '[14.03.25, 21:04:00] Mara: \u200eBild weggelassen',
    ':thumbsup:\n2',
    '9:04',
    'https://example.com/playlist',
  ])('drops %j', (notice) => {
    expect(listTitles(`New Tune\n${notice}\nDinah`)).toEqual(['New Tune', 'Dinah']);
  });
});

describe('a message of one line that matches no score', () => {
  const listMessage = '[21:03, 14/03/2025] Mara: Avalon\nDinah';
  const createMessage = (text) => `[21:04, 14/03/2025] Teo: ${text}`;
  const isLastDropped = (messages) =>
    matchSetlistText(messages.join('\n'), SCORES).at(-1).isDropped;

  test('is left out when it is a sentence beside a list', () => {
    expect(isLastDropped([listMessage, createMessage('who has the van')])).toBe(true);
  });

  test('stays when it is as short as a title', () => {
    expect(isLastDropped([listMessage, createMessage('New Tune')])).toBe(false);
  });

  test('stays when every song has a message of its own', () => {
    const messages = ['Avalon', 'When the Mill Wheel Turns'].map(createMessage);
    expect(isLastDropped(messages)).toBe(false);
  });
});
