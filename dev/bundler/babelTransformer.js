const transformer = require('@react-native/metro-babel-transformer');

const BABEL_CONFIG_PATH = require.resolve('./babel.config');

/** React Native's transformer with the preview's Babel configuration. */
module.exports = {
  getCacheKey: (...args) =>
    transformer.getCacheKey(...args) +
    JSON.stringify(require(BABEL_CONFIG_PATH)),
  transform: ({ options, ...file }) =>
    transformer.transform({
      ...file,
      options: { ...options, extendsBabelConfigPath: BABEL_CONFIG_PATH },
    }),
};
