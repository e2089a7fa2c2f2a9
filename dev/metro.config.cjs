const { createMetroConfig } = require('@rackmates/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
