const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { codegenConfig } = require('../../package.json');
const {
  AppSelectionSchema,
  AuthorizationResultSchema,
  AuthorizationStatusSchema,
  ScreenTimeEventSchema,
} = require('../../src/types/screenTime');
const {
  ROOT_DIRECTORY,
  findCaptures,
  findPaths,
  readSwiftSource,
  readText,
} = require('./support/iosFiles');

const MODULES_DIRECTORY = 'Tilmorrow/NativeModules';

function generateSpecHeader() {
  const scriptPath =
    require.resolve('react-native/scripts/generate-codegen-artifacts.js');
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  const { name } = codegenConfig;
  try {
    execFileSync(process.execPath, [
      scriptPath,
      '-p',
      ROOT_DIRECTORY,
      '-t',
      'ios',
      '-o',
      outputDirectory,
    ]);
    return fs.readFileSync(
      `${outputDirectory}/build/generated/ios/ReactCodegen/${name}/${name}.h`,
      'utf8',
    );
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

function readAdapter(moduleName) {
  return readText(
    `${MODULES_DIRECTORY}/${moduleName}/TLM${moduleName}Module.mm`,
  );
}

/** Returns each Objective-C instance method's signature, with its types, on one line. */
function listMethodSignatures(source) {
  return findCaptures(source, /^(- \([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

/** Returns the selectors that an adapter sends to the Swift classes. */
function listSwiftCalls(adapter) {
  const messagePattern =
    /\[(?:DeviceModule|ScreenTimeModule|_eventSource) ([^\]^]+)/g;
  return findCaptures(adapter, messagePattern)
    .map(message => message.replace(/:\w*\s*/g, ':'))
    .sort();
}

function readPackageFile(fileStem) {
  const [filePath] = findPaths(
    'TilmorrowKit/Sources',
    new RegExp(`/${fileStem}\\.swift$`),
  );
  return readText(filePath);
}

function listEnumCases(swiftSource) {
  return findCaptures(swiftSource, /^\s*case (\w+)$/gm);
}

const specHeader = generateSpecHeader();

describe.each([
  ['Clock', 'clock'],
  ['Device', 'device'],
  ['ScreenTime', 'screenTime'],
])('the %s module', (moduleName, serviceDirectory) => {
  const adapter = readAdapter(moduleName);
  const spec = readText(
    `../src/services/${serviceDirectory}/Native${moduleName}.ts`,
  );
  const [registryName] = findCaptures(spec, /getEnforcing<Spec>\('(\w+)'/g);

  it('has the name that JavaScript requests', () => {
    expect(adapter).toContain(`return @"${registryName}";`);
  });

  it('is the class that codegenConfig provides for that name', () => {
    expect(findCaptures(adapter, /@implementation (\w+)/g)).toEqual([
      codegenConfig.ios.modulesProvider[registryName],
    ]);
  });

  it('uses only types and emitters that codegen declares', () => {
    const symbolPattern = /\b(Native\w+Spec\w*|emitOn\w+:?)/g;

    expect(findCaptures(specHeader, symbolPattern)).toEqual(
      expect.arrayContaining(findCaptures(adapter, symbolPattern)),
    );
  });
});

describe.each(['Device', 'ScreenTime'])('the %s adapter', moduleName => {
  const adapter = readAdapter(moduleName);

  it('implements each method of the generated protocol', () => {
    const [protocol] = specHeader.match(
      new RegExp(`@protocol Native${moduleName}Spec .*?@end`, 's'),
    );
    const requiredSignatures = listMethodSignatures(protocol);

    expect(requiredSignatures).not.toEqual([]);
    expect(listMethodSignatures(adapter)).toEqual(
      expect.arrayContaining(requiredSignatures),
    );
  });

  it('calls exactly the selectors that Swift exports', () => {
    const swiftSource = readSwiftSource(`${MODULES_DIRECTORY}/${moduleName}`);

    expect(listSwiftCalls(adapter)).toEqual(
      findCaptures(swiftSource, /@objc\(([\w:]+)\)\s+public (?:static )?func/g),
    );
  });

  it('imports UIKit before Tilmorrow-Swift.h, which declares the delegates', () => {
    expect(adapter).toMatch(
      /#import <UIKit\/UIKit\.h>.*#import "Tilmorrow-Swift\.h"/s,
    );
  });
});

it('exposes only superclasses that the adapters import in Tilmorrow-Swift.h', () => {
  const nonPrivateClassPattern = /^(?:public )?(?:final )?class \w+: (\w+)/gm;

  expect(
    findCaptures(readSwiftSource('Tilmorrow'), nonPrivateClassPattern),
  ).toEqual(['NSObject', 'UIResponder']);
});

describe('the values that Swift sends to JavaScript', () => {
  it('include exactly the authorization results of the schema', () => {
    expect(listEnumCases(readPackageFile('AuthorizationResult'))).toEqual(
      AuthorizationResultSchema.options.toSorted(),
    );
  });

  it('include exactly the authorization statuses of the schema', () => {
    expect(listEnumCases(readPackageFile('AuthorizationSource'))).toEqual(
      AuthorizationStatusSchema.options.toSorted(),
    );
  });

  it('include exactly the events of the schema', () => {
    const monitorEvents = listEnumCases(readPackageFile('EventPublisher'));
    const appEvents = findCaptures(
      readSwiftSource(MODULES_DIRECTORY),
      /onEvent\("(\w+)"/g,
    );

    expect([...monitorEvents, ...appEvents].sort()).toEqual(
      ScreenTimeEventSchema.options.toSorted(),
    );
  });

  it('include exactly the selection fields of the schema', () => {
    expect(
      findCaptures(readPackageFile('AppSelection'), /let (\w+): /g),
    ).toEqual(Object.keys(AppSelectionSchema.entries).sort());
  });
});
