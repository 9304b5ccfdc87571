module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where import() needs a transform.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
