const {
  fileExists,
  findCaptures,
  findPaths,
  readSwiftSource,
  readText,
} = require('./support/iosFiles');
const {
  APP_NAME,
  EXTENSION_NAMES,
  TARGET_NAMES,
  filePathsById,
  getBuildPhase,
  getObjects,
  getTarget,
  listPhaseInputs,
  objects,
  project,
  projectText,
} = require('./support/xcodeProject');

const SCHEME_PATH =
  'Tilmorrow.xcodeproj/xcshareddata/xcschemes/Tilmorrow.xcscheme';
const OBJECT_ID_PATTERN = /\b([0-9A-F]{24})\b/g;

function listImports(directories) {
  return findCaptures(
    directories.map(readSwiftSource).join('\n'),
    /^\s*import (\w+)/gm,
  );
}

describe('the project', () => {
  it('has the app and three extensions', () => {
    const targetNames = getObjects(project.targets).map(({ name }) => name);

    expect(targetNames.sort()).toEqual(TARGET_NAMES);
  });

  it('defines every object id that it mentions', () => {
    expect(findCaptures(projectText, OBJECT_ID_PATTERN)).toEqual(
      Object.keys(objects).sort(),
    );
  });

  it('references only files that exist or that a build creates', () => {
    const missingPaths = [...filePathsById]
      .filter(([id]) => objects[id].sourceTree !== 'BUILT_PRODUCTS_DIR')
      .map(([, filePath]) => filePath)
      .filter(
        filePath => !filePath.startsWith('Pods/') && !fileExists(filePath),
      );

    expect(missingPaths).toEqual([]);
  });

  it('links exactly the products of the local package', () => {
    const [{ relativePath }] = getObjects(project.packageReferences);
    const manifest = readText(`${relativePath}/Package.swift`);
    const linkedProducts = getObjects(
      getTarget(APP_NAME).packageProductDependencies,
    );

    expect(linkedProducts.map(({ productName }) => productName).sort()).toEqual(
      findCaptures(manifest, /\.library\(name: "(\w+)"/g),
    );
  });

  it('has a shared scheme that names only the app', () => {
    const targetIds = findCaptures(readText(SCHEME_PATH), OBJECT_ID_PATTERN);

    expect(getObjects(targetIds)).toEqual([getTarget(APP_NAME)]);
  });

  it("has no name from React Native's template", () => {
    const textPaths = [
      'Podfile',
      'Tilmorrow.xcodeproj/project.pbxproj',
      SCHEME_PATH,
      ...TARGET_NAMES.flatMap(name => findPaths(name, /\.(swift|mm|plist)$/)),
    ];

    const matchingPaths = textPaths.filter(filePath =>
      /HelloWorld|Hello App|org\.reactjs/.test(readText(filePath)),
    );

    expect(matchingPaths).toEqual([]);
  });
});

describe.each(TARGET_NAMES)('%s', targetName => {
  it('compiles exactly the source files of its directory', () => {
    expect(listPhaseInputs(targetName, 'PBXSourcesBuildPhase')).toEqual(
      findPaths(targetName, /\.(swift|mm?)$/),
    );
  });

  it('bundles the asset catalog and privacy manifest of its directory', () => {
    const resourcePaths = listPhaseInputs(targetName, 'PBXResourcesBuildPhase');

    expect(
      resourcePaths.filter(filePath => !filePath.endsWith('.ttf')),
    ).toEqual(findPaths(targetName, /\.(xcassets|xcprivacy)$/));
  });

  it('links each package product that it imports', () => {
    const importedProducts = listImports([targetName]).filter(name =>
      name.startsWith('Tilmorrow'),
    );

    expect(listPhaseInputs(targetName, 'PBXFrameworksBuildPhase')).toEqual(
      expect.arrayContaining(importedProducts),
    );
  });
});

describe('the extensions', () => {
  it.each(EXTENSION_NAMES)(
    '%s links neither pods nor the app adapters',
    targetName => {
      expect(listPhaseInputs(targetName, 'PBXFrameworksBuildPhase')).toEqual([
        'TilmorrowAdapters',
        'TilmorrowCore',
      ]);
    },
  );

  it('keep UI frameworks out of the monitor', () => {
    const imports = listImports([
      'TilmorrowMonitor',
      'TilmorrowKit/Sources/TilmorrowAdapters',
      'TilmorrowKit/Sources/TilmorrowCore',
    ]);

    expect(
      imports.filter(name => /UI|FamilyControls|React/.test(name)),
    ).toEqual([]);
  });

  it('are dependencies of the app', () => {
    const targetIds = getObjects(getTarget(APP_NAME).dependencies).map(
      ({ target }) => target,
    );

    expect(
      getObjects(targetIds)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(EXTENSION_NAMES);
  });

  it('are all embedded in the app', () => {
    expect(listPhaseInputs(APP_NAME, 'PBXCopyFilesBuildPhase')).toEqual([
      'TilmorrowMonitor.appex',
      'TilmorrowShieldAction.appex',
      'TilmorrowShieldConfiguration.appex',
    ]);
  });

  it('are embedded in PlugIns, which is dstSubfolderSpec 13', () => {
    expect(
      getBuildPhase(APP_NAME, 'PBXCopyFilesBuildPhase').dstSubfolderSpec,
    ).toBe(13);
  });

  it('are embedded before the bundling script, which avoids a build cycle', () => {
    const phaseNames = getObjects(getTarget(APP_NAME).buildPhases).map(
      ({ name }) => name,
    );

    expect(phaseNames.filter(name => /^(Embed|Bundle)/.test(name))).toEqual([
      'Embed Foundation Extensions',
      'Bundle React Native code and images',
    ]);
  });
});
