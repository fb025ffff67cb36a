const { version } = require('../package.json');

/** Returns the Expo configuration that the release and the entry points under `dev/` share. */
function createAppConfig() {
  return {
    name: 'Senkli',
    slug: 'senkli',
    scheme: 'senkli',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'ch.senkli.app' },
    android: { package: 'ch.senkli.app', allowBackup: false },
  };
}

module.exports = { createAppConfig };
