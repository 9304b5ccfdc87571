import { execFileSync } from 'node:child_process';

function generateNativeConfig(variant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, APP_VARIANT: variant, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' } },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listPermissions(manifest, isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function getMainActivity({ application: [{ activity }] }) {
  return activity.find(({ $ }) => $['android:name'] === '.MainActivity');
}

const { manifest, infoPlist } = generateNativeConfig('release');
const developmentManifest = generateNativeConfig('').manifest;
const [application] = manifest.application;
const mainActivity = getMainActivity(manifest);

describe('Android', () => {
  test('removes INTERNET from a release', () => {
    expect(listPermissions(manifest, true)).toContain('INTERNET');
  });

  test('keeps INTERNET in a development build', () => {
    expect(listPermissions(developmentManifest, false)).toContain('INTERNET');
  });

  test('opens the link of the development server in a development build', () => {
    const filters = getMainActivity(developmentManifest)['intent-filter'];
    expect(filters.map(({ data }) => data)).toContainEqual([
      { $: { 'android:scheme': 'exp+gigstave' } },
    ]);
  });

  test('requests only the permissions that features use', () => {
    expect(listPermissions(manifest, false).sort()).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turns automatic backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('keeps the activity when a pedal connects', () => {
    expect(mainActivity.$['android:configChanges'].split('|')).toContain('navigation');
  });

  test('opens PDFs and files of unknown type from other apps', () => {
    const mimeTypes = mainActivity['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:mimeType']);
    expect(mimeTypes).toEqual(
      expect.arrayContaining(['application/pdf', 'application/octet-stream']),
    );
  });
});

describe('iOS', () => {
  test('explains the microphone in terms of the tuner', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/tuner/);
  });

  test('explains the camera in terms of paper charts', () => {
    expect(infoPlist.NSCameraUsageDescription).toMatch(/paper charts/);
  });

  test('adopts the scene life cycle', () => {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toMatch('EXExpoAppSceneDelegate');
  });

  test('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('exports the two file types of the app', () => {
    const extensions = infoPlist.UTExportedTypeDeclarations.flatMap(
      (type) => type.UTTypeTagSpecification['public.filename-extension'],
    );
    expect(extensions).toEqual(['gigset', 'gigpack']);
  });

  test('receives copies of opened files', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});
