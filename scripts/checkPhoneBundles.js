// Exports the Hermes bundles of both platforms, and fails if they hold development code.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, runExpo } = require('./runExpo');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|testing|e2e|benchmarks)\/|node_modules\/(react-native-web|pdfjs-dist)\//;

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName))).sources);
}

runExpo(
  [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler for Linux ships for x64 only.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ],
  { env: { APP_VARIANT: 'release' } },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.some((source) => /^\/?src\/device\//.test(source))) {
    throw new Error(`The ${platform} source map lists nothing from src/device`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
