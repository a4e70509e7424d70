const { findDevelopmentModules } = require('../../scripts/check-bundle');

it.each([
  'dev/index.js',
  'test/support/environment.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/react-dom/index.js',
])('reports %s in a release bundle', modulePath => {
  expect(findDevelopmentModules(['index.js', modulePath])).toEqual([
    modulePath,
  ]);
});

it("accepts a library's own dev directory", () => {
  expect(findDevelopmentModules(['node_modules/library/dev/index.js'])).toEqual(
    [],
  );
});
