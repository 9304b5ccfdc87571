const { version } = require('./package.json');
const { androidIntentFilters, iosFileTypes } = require('./plugins/fileTypes');

const APPLICATION_ID = 'app.gigstave';
const BACKGROUND_COLOR = '#171A21';
const MICROPHONE_TEXT = 'The tuner listens to your instrument. Nothing is recorded or sent.';

const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

// A development build needs the network to reach Metro.
const isRelease = process.env.APP_VARIANT === 'release';
const blockedPermissions = [...UNUSED_PERMISSIONS, ...(isRelease ? ['INTERNET'] : [])];

// expo-dev-client adds its URL scheme to each VIEW filter, and a link matches none with MIME types.
const DEV_CLIENT_INTENT_FILTER = { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'] };

module.exports = {
  name: 'Gigstave',
  slug: 'gigstave',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: iosFileTypes,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    intentFilters: [...androidIntentFilters, ...(isRelease ? [] : [DEV_CLIENT_INTENT_FILTER])],
  },
  plugins: [
    // An app that is built with Xcode 27 stops at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_TEXT, enableBackgroundPlayback: false }],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Photograph paper charts to add them to your library.',
        photosPermission: 'Choose photos of your music to add them to your library.',
        microphonePermission: MICROPHONE_TEXT,
      },
    ],
    './plugins/withPedalConfigChanges',
  ],
};
