const { createAppConfig } = require('./config/createAppConfig');
const { withReleaseConfiguration } = require('./config/releaseConfiguration');

// `config` is the content of app.json, where `eas init` stores the project id and its owner.
module.exports = ({ config }) =>
  withReleaseConfiguration({ ...config, ...createAppConfig(__dirname) }, process.env);
