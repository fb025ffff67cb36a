const path = require('node:path');
const { version } = require('../package.json');
const { blockedPermissions } = require('./blockedPermissions');
const { permissionTexts } = require('./permissionTexts');
const { withAndroidSettings } = require('./withAndroidSettings');

const NAVY = '#141F52';
const LIGHT_BACKGROUND = '#F6F4EF';
const DARK_BACKGROUND = '#0D1122';

/** Returns the Expo configuration for the entry point in `projectDirectory`. */
function createAppConfig(projectDirectory) {
  const getAssetPath = (fileName) =>
    path.relative(projectDirectory, path.join(__dirname, '../assets', fileName));

  return {
    name: 'Senkli',
    slug: 'senkli',
    scheme: 'senkli',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: Object.fromEntries(
      Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
    ),
    ios: {
      bundleIdentifier: 'ch.senkli.app',
      // HTTPS and AES-GCM both come from the operating system.
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: 'ch.senkli.app',
      allowBackup: false,
      blockedPermissions,
      adaptiveIcon: {
        backgroundColor: NAVY,
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
      },
    },
    plugins: [
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.en.NSCameraUsageDescription,
          photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: '#2440D0' }],
      // Its backup rules also keep cases and files out of Android's device-to-device transfer,
      // which `allowBackup` does not cover and which cannot carry the key.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 112,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      withAndroidSettings,
    ],
  };
}

module.exports = { createAppConfig };
