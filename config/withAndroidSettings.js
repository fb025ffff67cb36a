const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** The default of 6 MB is too small for many cases with signatures. The database grows on demand. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '256',
    );
    return modConfig;
  });
}

/** expo-image-picker needs the storage permission for the camera only up to Android 9 (API 28). */
function limitStoragePermission({ manifest }) {
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    ({ $ }) => $['android:name'] !== STORAGE_PERMISSION,
  );
  const attributes = {
    'android:name': STORAGE_PERMISSION,
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  };
  manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
}

/** By default Firebase registers the phone with Google at first launch, before any opt-in. */
function disableMessagingAutoInit(androidManifest) {
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest),
    'firebase_messaging_auto_init_enabled',
    'false',
  );
}

/** A config plugin for the Android settings that the app configuration has no field for. */
function withAndroidSettings(config) {
  return withAndroidManifest(withAsyncStorageSize(config), (modConfig) => {
    limitStoragePermission(modConfig.modResults);
    disableMessagingAutoInit(modConfig.modResults);
    return modConfig;
  });
}

module.exports = { withAndroidSettings };
