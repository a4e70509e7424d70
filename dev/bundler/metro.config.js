const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

// Metro's file watcher exits if a directory is deleted during its scan, which builds and tests do.
const OUTPUT_DIRECTORIES = [
  'coverage',
  'out',
  'test-results',
  'ios/build',
  'ios/Pods',
  'ios/TilmorrowKit/.build',
];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(PROJECT_ROOT, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    // Otherwise Metro prefers a library's `.native.js` file to its browser implementation.
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

/** Replaces the default reporter, whose banner and progress bars bury the preview's URL. */
function logMetroError(event) {
  if (event.error) {
    console.error(event.error.message);
  }
}

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  watchFolders: [PROJECT_ROOT],
  reporter: { update: logMetroError },
  resolver: {
    blockList: OUTPUT_DIRECTORIES.map(createDirectoryPattern),
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    babelTransformerPath: require.resolve('./babelTransformer'),
  },
});
