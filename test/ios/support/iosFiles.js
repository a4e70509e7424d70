const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');

// All paths below are relative to ios/.

function fileExists(filePath) {
  return fs.existsSync(path.join(IOS_DIRECTORY, filePath));
}

function readBytes(filePath) {
  return fs.readFileSync(path.join(IOS_DIRECTORY, filePath));
}

function readText(filePath) {
  return readBytes(filePath).toString('utf8');
}

/** Parses in a child process, because `plist` is an ES module that Jest does not transform. */
function readPlist(filePath) {
  const script =
    "JSON.stringify(require('plist').parse(fs.readFileSync(0, 'utf8')))";
  const json = execFileSync(process.execPath, ['--print', script], {
    cwd: ROOT_DIRECTORY,
    input: readText(filePath),
  });
  return JSON.parse(json);
}

/** Returns the sorted paths at any depth under `directory` that match `pattern`. */
function findPaths(directory, pattern) {
  return fs
    .readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true })
    .map(entry => path.join(directory, entry))
    .filter(entryPath => pattern.test(entryPath))
    .sort();
}

function readSwiftSource(directory) {
  return findPaths(directory, /\.swift$/)
    .map(readText)
    .join('\n');
}

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
function findCaptures(text, pattern) {
  const captures = Array.from(text.matchAll(pattern), match => match[1]);
  return [...new Set(captures)].sort();
}

module.exports = {
  ROOT_DIRECTORY,
  fileExists,
  findCaptures,
  findPaths,
  readBytes,
  readPlist,
  readSwiftSource,
  readText,
};
