const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withInfoPlist,
} = require('expo/config-plugins');

/**
 * Removes the local network prompt and the URL scheme of expo-dev-client. Expo applies that
 * package's plugin whenever it resolves, and npm hoists it from the `dev/phone` workspace.
 */
function withoutDevClientSettings(config) {
  const scheme = `exp+${config.slug}`;
  const iosConfig = withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    modConfig.modResults = IOSConfig.Scheme.removeScheme(scheme, modConfig.modResults);
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Scheme.removeScheme(scheme, modConfig.modResults);
    return modConfig;
  });
}

module.exports = { withoutDevClientSettings };
