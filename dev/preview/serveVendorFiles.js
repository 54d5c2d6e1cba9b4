const connect = require('connect');
const serveStatic = require('serve-static');
const vendorDirectories = require('./vendorDirectories.json');

/** Serves the package files that the preview loads by URL, ahead of `metroMiddleware`. */
module.exports = function serveVendorFiles(metroMiddleware) {
  const middleware = connect();

  for (const [urlPath, directory] of Object.entries(vendorDirectories)) {
    middleware.use(urlPath, serveStatic(directory));
  }
  return middleware.use(metroMiddleware);
};
