import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const NAME = 'Trip Journal';
const CANVAS = '#F2F2F7';
const BUNDLE_ID = process.env.TRIP_JOURNAL_BUNDLE_ID ?? 'org.offlinetripjournal.app';
const CONTAINER = `iCloud.${BUNDLE_ID}`;

const PHOTOS = 'Trips link to your photos so that they can be shown. Photos are never copied or uploaded.';
// App Store Connect wants a text for each system API that a library links, whether or not the app calls it.
const NEVER_ASKED = 'Trip Journal does not use this and never asks for it.';

const config: ExpoConfig = {
  name: NAME,
  slug: 'offline-trip-journal',
  scheme: 'tripjournal',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: CANVAS,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': [CONTAINER],
      'com.apple.developer.ubiquity-container-identifiers': [CONTAINER],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
    },
    infoPlist: {
      NSUbiquitousContainers: {
        [CONTAINER]: {
          NSUbiquitousContainerIsDocumentScopePublic: true,
          NSUbiquitousContainerName: NAME,
          NSUbiquitousContainerSupportedFolderLevels: 'None',
        },
      },
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#163F8C' },
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((permission) => `android.permission.${permission}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: CANVAS }],
    ['expo-image-picker', { photosPermission: PHOTOS, cameraPermission: false, microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: NEVER_ASKED,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: NEVER_ASKED,
      },
    ],
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ...(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? ['@rnmapbox/maps'] : []),
    './plugins/withoutDeviceTransfer',
  ],
};

export default config;
