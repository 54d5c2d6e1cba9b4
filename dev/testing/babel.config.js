const path = require('node:path');

const rootDirectory = path.join(__dirname, '../..');

// Jest evaluates every module again for each test file, so the app's imports wait for their first use.
module.exports = {
  extends: path.join(rootDirectory, 'babel.config.js'),
  overrides: [
    {
      include: ['App.tsx', 'src'].map(name => path.join(rootDirectory, name)),
      exclude: /__tests__|\.stories\./,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
