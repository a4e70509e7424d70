const { name: componentName } = require('../../app.json');
const { version } = require('../../package.json');
const {
  findCaptures,
  readPlist,
  readSwiftSource,
  readText,
} = require('./support/iosFiles');
const {
  APP_NAME,
  EXTENSION_NAMES,
  TARGET_NAMES,
  filePathsById,
  getBuildSettings,
  getConfigurations,
  getTarget,
  project,
} = require('./support/xcodeProject');

const xcconfig = readText('Tilmorrow.xcconfig');

function readInfoPlist(targetName) {
  return readPlist(getBuildSettings(targetName).INFOPLIST_FILE);
}

function readEntitlements(targetName) {
  return readPlist(getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS);
}

describe('Tilmorrow.xcconfig', () => {
  it('is the base of both project configurations', () => {
    const basePaths = getConfigurations(project).map(configuration =>
      filePathsById.get(configuration.baseConfigurationReference),
    );

    expect(basePaths).toEqual(['Tilmorrow.xcconfig', 'Tilmorrow.xcconfig']);
  });

  it('is overridden by neither the project nor a target', () => {
    const xcconfigKeys = findCaptures(xcconfig, /^(\w+) =/gm);

    const overriddenKeys = [project, ...TARGET_NAMES.map(getTarget)]
      .flatMap(getConfigurations)
      .flatMap(({ buildSettings }) => Object.keys(buildSettings))
      .filter(key => xcconfigKeys.includes(key));

    expect(overriddenKeys).toEqual([]);
  });

  it('has the version of package.json', () => {
    expect(xcconfig).toContain(`MARKETING_VERSION = ${version}\n`);
  });

  it('targets iOS 17.4, as the Podfile does', () => {
    expect(xcconfig).toContain('IPHONEOS_DEPLOYMENT_TARGET = 17.4\n');
    expect(readText('Podfile')).toContain("platform :ios, '17.4'");
  });

  it('gives each configuration and version its own source map', () => {
    expect(findCaptures(xcconfig, /^SOURCEMAP_FILE = (.+)/gm)).toEqual([
      '$(SRCROOT)/build/$(CONFIGURATION)-$(MARKETING_VERSION)-$(CURRENT_PROJECT_VERSION).jsbundle.map',
    ]);
  });
});

describe.each(TARGET_NAMES)('%s', targetName => {
  it('has the same target settings in Debug and Release', () => {
    expect(getBuildSettings(targetName, 'Debug')).toEqual(
      getBuildSettings(targetName, 'Release'),
    );
  });

  it('takes its identifiers and versions from build settings', () => {
    expect(readInfoPlist(targetName)).toMatchObject({
      CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
      TilmorrowAppGroupIdentifier: '$(APP_GROUP_ID)',
    });
  });

  it('is entitled to Family Controls and the app group', () => {
    expect(readEntitlements(targetName)).toMatchObject({
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': ['$(APP_GROUP_ID)'],
    });
  });

  it('declares no tracking', () => {
    expect(
      readPlist(`${targetName}/PrivacyInfo.xcprivacy`).NSPrivacyTracking,
    ).toBe(false);
  });
});

describe('the extensions', () => {
  it("have bundle identifiers under the app's", () => {
    const identifiers = TARGET_NAMES.map(
      name => getBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER,
    );

    expect(identifiers).toEqual([
      '$(APP_BUNDLE_ID)',
      '$(APP_BUNDLE_ID).Monitor',
      '$(APP_BUNDLE_ID).ShieldAction',
      '$(APP_BUNDLE_ID).ShieldConfiguration',
    ]);
  });

  it.each(EXTENSION_NAMES)('%s is an app extension', targetName => {
    expect(getTarget(targetName).productType).toBe(
      'com.apple.product-type.app-extension',
    );
  });

  it.each([
    ['TilmorrowMonitor', 'com.apple.deviceactivity.monitor-extension'],
    [
      'TilmorrowShieldAction',
      'com.apple.ManagedSettings.shield-action-service',
    ],
    [
      'TilmorrowShieldConfiguration',
      'com.apple.ManagedSettingsUI.shield-configuration-service',
    ],
  ])('%s has the extension point %s', (targetName, expected) => {
    expect(
      readInfoPlist(targetName).NSExtension.NSExtensionPointIdentifier,
    ).toBe(expected);
  });

  it.each([
    ['TilmorrowMonitor', 'DeviceActivityMonitor'],
    ['TilmorrowShieldAction', 'ShieldActionDelegate'],
    ['TilmorrowShieldConfiguration', 'ShieldConfigurationDataSource'],
  ])(
    '%s names its %s subclass as the principal class',
    (targetName, superclass) => {
      const [, className] = readSwiftSource(targetName).match(
        `class (\\w+): ${superclass} `,
      );

      expect(
        readInfoPlist(targetName).NSExtension.NSExtensionPrincipalClass,
      ).toBe(`$(PRODUCT_MODULE_NAME).${className}`);
    },
  );
});

describe('the app', () => {
  const infoPlist = readInfoPlist(APP_NAME);

  it('is built for iPhone only', () => {
    const deviceFamilies = getConfigurations(project).map(
      ({ buildSettings }) => buildSettings.TARGETED_DEVICE_FAMILY,
    );

    expect(deviceFamilies).toEqual([1, 1]);
  });

  it('supports portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it('uses the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it('renders the component that app.json names', () => {
    expect(readSwiftSource(APP_NAME)).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  it('is entitled to time-sensitive notifications', () => {
    expect(readEntitlements(APP_NAME)).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('declares unlinked crash data as the only collected data', () => {
    expect(
      readPlist('Tilmorrow/PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes,
    ).toEqual([
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypePurposes: [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
        ],
        NSPrivacyCollectedDataTypeTracking: false,
      },
    ]);
  });
});
