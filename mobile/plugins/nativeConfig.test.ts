import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';

let androidApplication;
let infoPlist;
let entitlements;

// Introspection applies the config plugins in memory, so it needs no native SDK.
beforeAll(() => {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const { android, ios } = JSON.parse(json)._internal.modResults;
  [androidApplication] = android.manifest.manifest.application;
  infoPlist = ios.infoPlist;
  entitlements = ios.entitlements;
});

test("the Android manifest overrides a library's allowBackup", () => {
  expect(androidApplication.$).toMatchObject({
    'android:allowBackup': 'false',
    'tools:replace': 'android:allowBackup',
  });
});

test('Info.plist declares the scene life cycle that Xcode 27 requires', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('the iOS app has no push entitlement', () => {
  expect(entitlements).not.toHaveProperty('aps-environment');
});

test.each([
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
])('Info.plist defines %s', (key) => {
  expect(infoPlist[key]).toMatch(/^Pawmanac /);
});
