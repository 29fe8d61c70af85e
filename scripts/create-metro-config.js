const fs = require('node:fs');

const { Semaphore } = require('async-mutex');
const { getDefaultConfig } = require('expo/metro-config');

const MAX_OPEN_FILE_COUNT = 128;

// Metro reads, and Expo writes, all assets at once, with no option to limit that. With about 11,000
// clips per platform, an export would exceed the open file limit and fail with EMFILE.
const fileSemaphore = new Semaphore(MAX_OPEN_FILE_COUNT);
for (const methodName of ['readFile', 'writeFile']) {
  const method = fs.promises[methodName];
  fs.promises[methodName] = (...args) => fileSemaphore.runExclusive(() => method(...args));
}

/** The Metro config of the production and the development project root. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('tflite');
  return config;
}

module.exports = { createMetroConfig };
