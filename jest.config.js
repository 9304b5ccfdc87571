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
  testMatch: ['<rootDir>/{src,plugins}/**/__tests__/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/benchmarks/', '<rootDir>/dev/package.json'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: ['<rootDir>/src/lib/'],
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
      testMatch: ['<rootDir>/src/lib/**/__tests__/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
