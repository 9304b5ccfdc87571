// Packages that ship only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@zip.js',
  'color',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'plist',
  'react-error-boundary',
  'standard-navigation',
  'vexflow',
];

const sharedConfig = {
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/benchmarks/', '<rootDir>/dev/package.json'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: ['<rootDir>/src/(lib|constants)/'],
    moduleNameMapper: {
      // Metro bundles the source. The prebuilt copy has worklets that Reanimated 4 rejects.
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
      // Exported for `import` only, and Jest resolves `require`.
      '^@zip.js/zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
      // Jest would take the Node variant of what Metro resolves for the phone.
      '^@exodus/bytes/(utf16|utf8|single-byte)\\.js$': '<rootDir>/node_modules/@exodus/bytes/$1.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'lib',
      testMatch: ['<rootDir>/{src/lib,src/constants,plugins}/**/__tests__/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
