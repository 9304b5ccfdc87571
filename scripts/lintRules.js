const { readdirSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '..', 'src');

// A layer may import the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'storage',
  'lib',
  'constants',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const MISSING_GLOBALS = ['crypto', 'Buffer', 'WebAssembly', 'Iterator', 'document', 'window'];
const MISSING_STATIC_PROPERTIES = [
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'Intl.Segmenter',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.RelativeTimeFormat',
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])';

const DEVICE_ONLY_PACKAGES = [
  'expo-audio',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-key-event',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
  'react-native-audio-api',
  'react-native-pdf',
  'react-native-view-shot',
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network calls.' })),
    ...MISSING_GLOBALS.map((name) => ({ name, message: 'Hermes lacks this global.' })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: 'Hermes lacks toSorted.' },
    ...MISSING_STATIC_PROPERTIES.map((name) => {
      const [object, property] = name.split('.');
      return { object, property, message: `Hermes lacks ${name}.` };
    }),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes lacks iterator helpers.' },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'Browser stand-ins belong in dev/.',
    },
  ],
};

function createZone(target, from, except = []) {
  return {
    target: path.join(SOURCE_DIRECTORY, target),
    from: path.join(SOURCE_DIRECTORY, from),
    except,
  };
}

function listScreenDirectories() {
  return readdirSync(path.join(SOURCE_DIRECTORY, 'screens'));
}

const zones = [
  ...LAYERS.flatMap((layer, layerIndex) =>
    [...LAYERS.slice(0, layerIndex), 'device'].map((higherLayer) => createZone(layer, higherLayer)),
  ),
  ...LAYERS.slice(0, LAYERS.indexOf('lib')).map((layer) => createZone('device', layer)),
  ...listScreenDirectories().map((name) => createZone(`screens/${name}`, 'screens', [name])),
  createZone('../App.js', 'device'),
  ...['.', '../App.js', '../index.js'].flatMap((target) => [
    createZone(target, '../dev'),
    createZone(target, '../testing'),
  ]),
];

function restrictPackages(files, group, message) {
  return {
    files,
    ignores: ['**/__tests__/**', 'src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const importDirectionConfigs = [
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  restrictPackages(['src/**', 'App.js'], DEVICE_ONLY_PACKAGES, 'Use an adapter from src/device.'),
  restrictPackages(
    ['src/{services,storage}/**'],
    [...DEVICE_ONLY_PACKAGES, 'react', 'react-native'],
    'Services and storage use adapters and no React.',
  ),
  restrictPackages(
    ['src/lib/**'],
    ['react', 'react-*', 'expo', 'expo-*', 'node:*'],
    'src/lib is pure JavaScript.',
  ),
];

module.exports = { hermesRules, importDirectionConfigs };
