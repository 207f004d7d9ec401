const path = require('node:path');

const createMetroConfig = require('../tools/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
