const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration for the entry point in `projectDirectory`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The entry points under `dev/` import `src/`, which is outside their project directory.
  config.watchFolders = [path.resolve(__dirname, '..')];
  // Without `module`, @hookform/resolvers resolves to CommonJS and adds second copies of valibot
  // and react-hook-form to the bundle.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
  // Inline requires evaluate a module on first use, which keeps docx, pdf-lib and the
  // directories off the launch path.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
