const { dependencies: benchmarkPeers } = require('./benchmarks/package.json');

module.exports = {
  entry: [
    'dev/{index,metro.config}.js',
    'scripts/{collectLicenses,createAccidentalFont,extractGlyphs,previewImport,renderIcons}.js',
    'benchmarks/{*.benchmark,backupMemory,notationInBrowser,notationPage,screens/index}.js',
    // Scripts and sample runs call it. The app loads the same layouts on demand.
    'src/lib/pages/layoutScore.js',
  ],
  project: ['**/*.js'],
  ignoreDependencies: [
    ...Object.keys(benchmarkPeers).filter((name) => name !== 'opensheetmusicdisplay'),
    // Scripts read its font file by path.
    '@vexflow-fonts/bravura',
    // Expo installs it.
    'babel-preset-expo',
  ],
};
