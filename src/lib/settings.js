import * as v from 'valibot';

import { MAX_A4_HZ, MAX_TEMPO_BPM, MIN_A4_HZ, MIN_TEMPO_BPM } from '../constants/limits';
import { ACCENTS, APPEARANCES } from '../constants/theme';
import { MAX_BEATS_PER_MEASURE } from './audio/tempo';
import { getRegionalPaperSize, PAPER_SIZES } from './export/paperSizes';

function defineChoice(...options) {
  return v.fallback(v.picklist(options), options[0]);
}

function defineFlag(defaultValue) {
  return v.fallback(v.boolean(), defaultValue);
}

function defineNumber(min, max, defaultValue) {
  return v.fallback(v.pipe(v.number(), v.minValue(min), v.maxValue(max)), defaultValue);
}

function getDevicePaperSize() {
  // A formatter that is given no locale has the device's.
  return getRegionalPaperSize(new Intl.NumberFormat().resolvedOptions().locale);
}

// The first option of a choice is its default.
const settingsSchema = v.object({
  appearance: defineChoice(...Object.keys(APPEARANCES)),
  accent: defineChoice(...Object.keys(ACCENTS)),
  librarySort: defineChoice('title', 'composer', 'opened', 'added'),

  accidentalPref: defineChoice('auto', 'sharp', 'flat'),
  instrument: defineChoice('C', 'Bb', 'Eb', 'F'),
  showsNashvilleNumbers: defineFlag(false),
  textScale: defineNumber(0.5, 3, 1),

  turnZones: defineChoice('thirds', 'halves'),
  viewMode: defineChoice('page', 'half', 'twoPage', 'scroll'),
  pageFit: defineChoice('page', 'width'),
  isNightMode: defineFlag(false),
  autoScrollSpeed: defineNumber(1, 10, 4),
  isStylusOnly: defineFlag(false),

  a4Hz: defineNumber(MIN_A4_HZ, MAX_A4_HZ, 440),
  metronomeTempoBpm: defineNumber(MIN_TEMPO_BPM, MAX_TEMPO_BPM, 120),
  metronomeBeatsPerMeasure: defineNumber(1, MAX_BEATS_PER_MEASURE, 4),
  metronomeVolume: defineNumber(0, 1, 0.8),
  isMetronomeAccented: defineFlag(true),
  isMetronomeSilent: defineFlag(false),

  paperSize: v.fallback(v.picklist(Object.keys(PAPER_SIZES)), getDevicePaperSize),
  lastBackupAt: v.fallback(v.nullable(v.number()), null),
});

/**
 * Returns complete settings. A missing or invalid value takes its default.
 *
 * @example parseSettings({ a4Hz: 9000 }).a4Hz // 440
 */
export function parseSettings(storedSettings) {
  return v.parse(settingsSchema, { ...storedSettings });
}
