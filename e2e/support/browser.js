const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

// Without a graphics card, Chromium's emulated one is much slower than plain software drawing.
const launchOptions = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 1194, height: 834 },
  tabletPortrait: { width: 834, height: 1194 },
};

module.exports = { launchOptions, VIEWPORTS };
