const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'out');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'main.js');
const SOURCE_MAP_PATH = path.join(OUTPUT_DIRECTORY, 'main.js.map');
const BYTECODE_PATH = path.join(OUTPUT_DIRECTORY, 'main.hbc');
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };

function getHermescPath() {
  const directory = HERMESC_DIRECTORIES[process.platform];
  if (!directory) {
    throw new Error(
      `process.platform must be darwin or linux, received ${process.platform}`,
    );
  }
  return require.resolve(`hermes-compiler/hermesc/${directory}/hermesc`);
}

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * Bundles `index.js` for an iOS release into `out/` and compiles it to Hermes bytecode.
 *
 * @returns {{bytecodeBytes: number, modulePaths: string[]}} Paths are relative to the checkout.
 */
function buildReleaseBundle() {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runCommand('npx', [
    'react-native',
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
  ]);
  runCommand(getHermescPath(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${BYTECODE_PATH}`,
    BUNDLE_PATH,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(SOURCE_MAP_PATH, 'utf8'));
  return {
    bytecodeBytes: fs.statSync(BYTECODE_PATH).size,
    modulePaths: sources.map(source => path.relative(ROOT_DIRECTORY, source)),
  };
}

module.exports = { buildReleaseBundle };
