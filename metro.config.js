const { getDefaultConfig } = require('expo/metro-config');

const { applyMetroOptions } = require('./scripts/metroOptions');

module.exports = applyMetroOptions(getDefaultConfig(__dirname));
