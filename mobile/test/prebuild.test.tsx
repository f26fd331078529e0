// Makes this preset's native project in a scratch copy, as `expo run` would. That needs no SDK and no network.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { Platform } from 'react-native';
import { parseStringPromise, processors } from 'xml2js';

import { filesUnder } from '../../scripts/builds/ifStale';
import { OFFLINE_EXPO } from '../../scripts/run';
import { scratchDir } from '../../server/test/support/files';

const root = scratchDir();
const app = join(root, 'mobile');
const textOf = (path) => readFileSync(resolve(app, path), 'utf8');
const sources = () => filesUnder(app).map((path) => [path, textOf(path)]);
let sourcesBefore;

beforeAll(() => {
  for (const path of ['package.json', 'mobile/package.json', 'mobile/app.config.ts', 'mobile/assets'])
    cpSync(path, join(root, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  sourcesBefore = sources();
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', Platform.OS],
    { cwd: app, env: { ...process.env, ...OFFLINE_EXPO }, stdio: 'pipe' },
  );
});
afterAll(() => rmSync(root, { recursive: true }));

test('the native project changes nothing that `npm start` builds from', () => {
  expect(sources()).toEqual(sourcesBefore);
});

if (Platform.OS === 'ios') {
  const read = (name) => plist.parse(textOf(`ios/TenderManagement/${name}`));

  test('the app starts in a scene, as iOS 27 demands', () => {
    expect(read('Info.plist').UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    expect(textOf('ios/TenderManagement/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('Info.plist gives a reason for the camera, the gallery and Save Image, and asks for nothing else', () => {
    const reasons = Object.entries(read('Info.plist')).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Take photos'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Choose photos'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save pictures'),
    });
  });

  test('the app takes its links, allows no plain HTTP to the internet, and claims no entitlement', () => {
    const info = read('Info.plist');
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('tendermanagement');
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(read('TenderManagement.entitlements')).toEqual({});
  });
} else {
  const read = () =>
    parseStringPromise(textOf('android/app/src/main/AndroidManifest.xml'), {
      explicitRoot: false,
      explicitArray: false,
      mergeAttrs: true,
      attrNameProcessors: [processors.stripPrefix],
    });

  test('the manifest keeps the permissions that the app uses, and strikes the others that libraries bring', async () => {
    const permissions = (await read())['uses-permission'].map(({ name, node, maxSdkVersion }) => [
      name.replace('android.permission.', ''),
      node ?? (maxSdkVersion ? `up to API ${maxSdkVersion}` : 'keep'),
    ]);
    // The build merges in CAMERA, POST_NOTIFICATIONS and ACCESS_NETWORK_STATE from the modules' own manifests.
    expect(Object.fromEntries(permissions)).toEqual({
      INTERNET: 'keep',
      VIBRATE: 'keep',
      READ_EXTERNAL_STORAGE: 'up to API 32',
      WRITE_EXTERNAL_STORAGE: 'up to API 32',
      ACCESS_WIFI_STATE: 'remove',
      RECEIVE_BOOT_COMPLETED: 'remove',
      RECORD_AUDIO: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
    });
  });

  test('a right-to-left phone does not mirror the app, so pinned columns stay at the left', async () => {
    expect((await read()).application.supportsRtl).toBe('false');
  });

  test('the app takes its links, allows no plain HTTP, and stays out of cloud backups', async () => {
    const { activity, allowBackup, usesCleartextTraffic } = (await read()).application;
    expect(activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: expect.arrayContaining([{ name: 'android.intent.category.BROWSABLE' }]),
      data: { scheme: 'tendermanagement' },
    });
    expect([allowBackup, usesCleartextTraffic]).toEqual(['false', undefined]);
  });
}
