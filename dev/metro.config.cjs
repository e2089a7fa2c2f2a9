const { createMetroConfig } = require('@rackmates/mobile/createMetroConfig');

const config = createMetroConfig(__dirname);

// The ES module entry of obscenity works only in Node, so the browser gets the one that phones use.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'obscenity' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = config;
