const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Keeps Android from recreating the activity when a Bluetooth pedal connects. */
module.exports = function withPedalConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set([
      ...attributes['android:configChanges'].split('|'),
      'navigation',
    ]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
