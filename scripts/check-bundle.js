const { buildReleaseBundle } = require('./build-release-bundle');

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom)\//;

function findDevelopmentModules(modulePaths) {
  return modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
}

function checkBundle() {
  const { bytecodeBytes, modulePaths } = buildReleaseBundle();
  if (!modulePaths.includes('index.js')) {
    throw new Error(
      'modulePaths must be relative to the checkout and include index.js',
    );
  }
  const developmentModules = findDevelopmentModules(modulePaths);
  if (developmentModules.length > 0) {
    throw new Error(
      `The release bundle contains development modules:\n${developmentModules.join('\n')}`,
    );
  }

  const megabytes = (bytecodeBytes / 1e6).toFixed(2);
  console.log(
    `iOS release bytecode: ${megabytes} MB (${bytecodeBytes} bytes, ${modulePaths.length} modules)`,
  );
}

if (require.main === module) {
  checkBundle();
}

module.exports = { findDevelopmentModules };
