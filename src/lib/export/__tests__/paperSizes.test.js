import { parseSettings } from '../../settings';
import { getRegionalPaperSize } from '../paperSizes';

afterEach(() => jest.restoreAllMocks());

function mockDeviceLocale(locale) {
  jest.spyOn(Intl.NumberFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
}

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['zh-Hans-US', 'letter'],
  ['en-GB', 'a4'],
  ['ca-ES', 'a4'],
  ['th-TH-u-ca-buddhist', 'a4'],
  ['en', 'a4'],
])('gives the locale %s the paper size %s', (locale, expectedPaperSize) => {
  expect(getRegionalPaperSize(locale)).toBe(expectedPaperSize);
});

test('defaults the setting to the paper size of the device locale', () => {
  mockDeviceLocale('es-MX');
  expect(parseSettings({}).paperSize).toBe('letter');
});

test('keeps a stored paper size in any locale', () => {
  mockDeviceLocale('es-MX');
  expect(parseSettings({ paperSize: 'a4' }).paperSize).toBe('a4');
});
