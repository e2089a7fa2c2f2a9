const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults with inline requires, so that start-up evaluates only what the first screen uses. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
