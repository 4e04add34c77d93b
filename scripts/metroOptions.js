/**
 * The options that the app and the demo share.
 *
 * @param {import('expo/metro-config').MetroConfig} config
 * @returns {import('expo/metro-config').MetroConfig}
 */
function applyMetroOptions(config) {
  return {
    ...config,
    resolver: { ...config.resolver, assetExts: [...config.resolver.assetExts, 'bin'] },
    transformer: {
      ...config.transformer,
      // With inline requires, a module is evaluated on first use and not at startup. The web
      // build is split into chunks for that, and there they only slow each render.
      getTransformOptions: (_entryFiles, { platform }) =>
        Promise.resolve({
          transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
        }),
    },
  };
}

module.exports = { applyMetroOptions };
