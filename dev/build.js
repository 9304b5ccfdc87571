// Exports the preview to dev/dist, for end-to-end tests, screenshots and benchmarks.
const { runExpo } = require('../scripts/runExpo');

runExpo(['export', '--platform', 'web'], { cwd: __dirname });
