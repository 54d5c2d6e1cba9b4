const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

function matchDirectory(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
}

config.resolver.blockList.push(
  matchDirectory('server'),
  matchDirectory('.output'),
);

// Required on use, so that a release bundles without dev/.
config.server.enhanceMiddleware = middleware =>
  require('./dev/preview/serveVendorFiles')(middleware);

module.exports = config;
