const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so launch pays only for what Kid mode needs.
// Babel turns the imports into requires, since Metro's own pass copies a whole namespace for each
// `import * as`, which costs half a megabyte of heap.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
