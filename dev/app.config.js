const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, version, orientation, userInterfaceStyle } = getConfig(
  path.resolve(__dirname, '..'),
).exp;

// Native settings and icons come from the development build, which is made from the root config.
module.exports = { name, slug, version, orientation, userInterfaceStyle };
