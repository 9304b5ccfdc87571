// Starts one Metro for the phone and for the browser preview.
const { runExpo } = require('../scripts/runExpo');

const port = process.env.PORT ?? '8081';
const previewUrl = `http://localhost:${port}/preview.html`;

console.log(`
Phone     Open a development build of Gigstave and scan the QR code below.
Preview   ${previewUrl}
          ${previewUrl}?library=demo   with a demo library
          ${previewUrl}?library=5000   with 5,000 generated scores
`);

runExpo(['start', '--dev-client', '--port', port], { env: { EXPO_PUBLIC_FOLDER: 'dev/public' } });
