// Runs a file that imports the app's modules in Node: node scripts/run.js [--jitless] FILE [ARGS]
const { spawnSync } = require('node:child_process');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { buildSync } = require('esbuild');

const commandArguments = process.argv.slice(2);
const entryIndex = commandArguments.findIndex((argument) => !argument.startsWith('--'));
const nodeFlags = commandArguments.slice(0, entryIndex);
const [entryPath, ...scriptArguments] = commandArguments.slice(entryIndex);

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'gigstave-'));
const outputPath = path.join(outputDirectory, 'bundle.js');

try {
  buildSync({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    // These packages locate their own files at run time.
    external: ['@playwright/test', 'node-sqlite3-wasm'],
    // Node has the one function that the app uses of this native module.
    alias: { 'expo-crypto': 'node:crypto' },
    logLevel: 'error',
  });
  const { status } = spawnSync(process.execPath, [...nodeFlags, outputPath, ...scriptArguments], {
    stdio: 'inherit',
    env: { ...process.env, NODE_PATH: path.join(__dirname, '..', 'node_modules') },
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
