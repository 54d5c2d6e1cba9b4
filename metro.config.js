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

// A module is evaluated when it is first used, which leaves most screens and their libraries out of the launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Babel inlines these values, so cached modules must not outlive them. Expo has loaded .env by now.
config.cacheVersion = `${process.env.API_BASE_URL} ${process.env.ANDROID_MAPS_API_KEY}`;

// Required on use, so that a release bundles without dev/.
config.server.enhanceMiddleware = middleware =>
  require('./dev/preview/serveVendorFiles')(middleware);

module.exports = config;
