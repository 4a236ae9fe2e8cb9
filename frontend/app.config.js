const path = require('node:path');
const permissionTexts = require('./assets/locales/en.json').ios;
const withoutDevLauncher = require('./plugins/withoutDevLauncher');

const BRAND_COLOR = '#2E7D32';
const APPLICATION_ID = 'app.shelfgrade';

/** `projectRoot` is this directory, or that of another entry point which extends this configuration. */
module.exports = ({ projectRoot }) => {
  const getAssetPath = (fileName) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;
  const cameraPermission = permissionTexts.NSCameraUsageDescription;
  const microphonePermission = permissionTexts.NSMicrophoneUsageDescription;
  const photosPermission = permissionTexts.NSPhotoLibraryUsageDescription;

  return {
    name: 'Shelfgrade',
    slug: 'shelfgrade',
    scheme: 'shelfgrade',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: {
      en: getAssetPath('locales/en.json'),
      de: getAssetPath('locales/de.json'),
      fr: getAssetPath('locales/fr.json'),
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      // Cached sales and the sign-in session stay on the device.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture needs it to load on Android 14.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    extra: { eas: { projectId: process.env.EXPO_PUBLIC_EXPO_PROJECT_ID } },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: getAssetPath('logo.png'), imageWidth: 120, backgroundColor: BRAND_COLOR },
      ],
      ['expo-localization', { supportedLocales: ['en', 'de', 'fr'] }],
      ['expo-notifications', { icon: getAssetPath('logo.png'), color: BRAND_COLOR }],
      ['expo-camera', { cameraPermission, microphonePermission }],
      ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
      [
        'expo-media-library',
        {
          photosPermission,
          savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
          granularPermissions: [],
        },
      ],
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
      ['expo-secure-store', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
      'expo-apple-authentication',
      withoutDevLauncher,
    ],
  };
};
