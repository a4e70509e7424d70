const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  extends: '../../babel.config.js',
  overrides: [
    {
      // gifted-charts imports this package, whose `./common` requires a native view at import.
      // The app's chart has solid bars, so a lazy import is never evaluated.
      test: /react-native-linear-gradient/,
      presets: [[PRESET, { lazyImportExportTransform: ['./common'] }]],
    },
  ],
};
