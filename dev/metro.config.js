const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { applyMetroOptions } = require('../scripts/metroOptions');

module.exports = {
  ...applyMetroOptions(getDefaultConfig(__dirname)),
  watchFolders: [path.dirname(__dirname)],
};
