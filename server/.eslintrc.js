module.exports = {
  env: { node: true },
  ignorePatterns: ['/build/'],
};
