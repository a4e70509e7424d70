const path = require('node:path');
const {
  fileExists,
  findCaptures,
  findPaths,
  readBytes,
  readPlist,
  readSwiftSource,
  readText,
} = require('./support/iosFiles');
const {
  APP_NAME,
  TARGET_NAMES,
  listPhaseInputs,
} = require('./support/xcodeProject');

const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('Tilmorrow/Info.plist');
const fontPaths = findPaths('../src/assets/fonts', /\.ttf$/);
const imageSetPaths = TARGET_NAMES.flatMap(name =>
  findPaths(name, /\.(appiconset|imageset)$/),
);

function readPngHeader(filePath) {
  const bytes = readBytes(filePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes.readUInt8(25),
  };
}

it('bundles each font of src/assets/fonts', () => {
  const resourcePaths = listPhaseInputs(APP_NAME, 'PBXResourcesBuildPhase');

  expect(resourcePaths.filter(filePath => filePath.endsWith('.ttf'))).toEqual(
    fontPaths,
  );
});

it('registers each font in Info.plist', () => {
  expect([...infoPlist.UIAppFonts].sort()).toEqual(
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
});

it('has a 1024 px app icon without alpha, as the App Store requires', () => {
  expect(
    readPngHeader('Tilmorrow/Assets.xcassets/AppIcon.appiconset/AppIcon.png'),
  ).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});

it.each(imageSetPaths)('lists exactly the images of %s', imageSetPath => {
  const { images } = JSON.parse(readText(`${imageSetPath}/Contents.json`));

  const listedPaths = images
    .filter(({ filename }) => filename)
    .map(({ filename }) => `${imageSetPath}/${filename}`);

  expect(listedPaths.sort()).toEqual(findPaths(imageSetPath, /\.png$/));
});

it("has the launch screen's color in the asset catalog", () => {
  const { UIColorName } = infoPlist.UILaunchScreen;

  expect(fileExists(`Tilmorrow/Assets.xcassets/${UIColorName}.colorset`)).toBe(
    true,
  );
});

it("gives the window the launch screen's color", () => {
  const { UIColorName } = infoPlist.UILaunchScreen;

  expect(readText('Tilmorrow/AppDelegate.swift')).toContain(
    `UIColor(named: "${UIColorName}")`,
  );
});

it("has the shield's icon in the extension's asset catalog", () => {
  const source = readSwiftSource('TilmorrowShieldConfiguration');
  const [imageName] = findCaptures(source, /UIImage\(named: "(\w+)"/g);

  expect(
    fileExists(
      `TilmorrowShieldConfiguration/Assets.xcassets/${imageName}.imageset`,
    ),
  ).toBe(true);
});
