const { createAppConfig } = require('./config/createAppConfig');
const { withReleaseConfiguration } = require('./config/releaseConfiguration');
const { withoutDevClientSettings } = require('./config/withoutDevClientSettings');

// `config` is the content of app.json, where `eas init` stores the project id and its owner.
module.exports = ({ config }) => {
  const appConfig = { ...config, ...createAppConfig(__dirname) };
  return withoutDevClientSettings(withReleaseConfiguration(appConfig, process.env));
};
