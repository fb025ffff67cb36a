module.exports = require('../../config/createAppConfig').createAppConfig(__dirname);
