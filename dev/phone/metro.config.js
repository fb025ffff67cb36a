module.exports = require('../../config/createMetroConfig').createMetroConfig(__dirname);
