import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import { version } from '../package.json';

const TEAL = '#0a7ea4';
const APP_ID = 'app.tendermanagement.mobile';

const config: ExpoConfig = {
  name: 'Tender Management',
  slug: 'tender-management',
  scheme: 'tendermanagement',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // For Save Image in the share sheet.
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'Save pictures from a tender or a bid to your photos.' },
  },
  android: {
    package: APP_ID,
    // The token and the cache must not travel to a cloud backup.
    allowBackup: false,
    // Expo's template and modules ask for these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: TEAL },
  },
  experiments: { baseUrl: '/app' },
  plugins: [
    // Built with Xcode 27, an app without scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 200, backgroundColor: TEAL }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to attach to a tender or a bid.',
        cameraPermission: 'Take photos to attach to a tender or a bid.',
        microphonePermission: false,
      },
    ],
  ],
};

/** Alerts are local, so the entitlement that expo-notifications adds is taken out again. */
const withoutRemotePush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });

/** The app is in English, and its tables pin their left column. iOS mirrors only an app that is translated. */
const withoutMirroring: ConfigPlugin = (base) =>
  withAndroidManifest(base, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:supportsRtl'] = 'false';
    return manifest;
  });

export default withoutMirroring(withoutRemotePush(config));
