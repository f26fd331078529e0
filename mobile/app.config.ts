import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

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
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // The token and the cache must not travel to a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: TEAL },
  },
  web: { output: 'single', favicon: './assets/mark.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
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

// Alerts are local, so the remote-push entitlement that expo-notifications adds is taken out again.
export default withEntitlementsPlist(config, (entitled) => {
  delete entitled.modResults['aps-environment'];
  return entitled;
});
