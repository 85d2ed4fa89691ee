import { XcodeProject } from '@bacons/xcode';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

import { removeProject, runPrebuild, runProjectBinary } from './runPrebuild';
import { WIDGET_SIZES_BY_KIND } from '../../src/core/widgets/widgetModel';

const APP = 'Doorstep';
const EXTENSION = 'DoorstepWidgets';

let projectDirectory;
let xcodeProject;

beforeAll(() => {
  projectDirectory = runPrebuild('ios', { APPLE_TEAM_ID: 'ABCDE12345' });
  xcodeProject = XcodeProject.open(resolvePath('ios/Doorstep.xcodeproj/project.pbxproj'));
}, 120000);

afterAll(() => removeProject(projectDirectory));

function resolvePath(...segments) {
  return path.join(projectDirectory, ...segments);
}

function readPlist(...segments) {
  return plist.parse(fs.readFileSync(resolvePath(...segments), 'utf8'));
}

function readJson(...segments) {
  return JSON.parse(fs.readFileSync(resolvePath(...segments), 'utf8'));
}

function getTarget(targetName) {
  return xcodeProject.rootObject.props.targets.find(({ props }) => props.name === targetName);
}

function getBuildSetting(targetName, settingName) {
  return getTarget(targetName).getDefaultConfiguration().props.buildSettings[settingName];
}

function listBuildPhaseFiles(targetName, phaseType) {
  const phase = getTarget(targetName).props.buildPhases.find(({ isa }) => isa === phaseType);
  return phase.props.files.map(({ props }) => path.basename(props.fileRef.props.path));
}

function getSourceGroup(targetName) {
  return getTarget(targetName).props.fileSystemSynchronizedGroups[0].props;
}

describe.each([APP, EXTENSION])('target %s', (targetName) => {
  test('is signed with the team in APPLE_TEAM_ID', () => {
    expect(getBuildSetting(targetName, 'DEVELOPMENT_TEAM')).toBe('ABCDE12345');
  });

  test('runs on iOS 17', () => {
    expect(Number(getBuildSetting(targetName, 'IPHONEOS_DEPLOYMENT_TARGET'))).toBe(17);
  });

  test('has the app group as its only entitlement', () => {
    expect(readPlist('ios', getBuildSetting(targetName, 'CODE_SIGN_ENTITLEMENTS'))).toEqual({
      'com.apple.security.application-groups': ['group.app.doorstep.checklist'],
    });
  });
});

// Covers the patch of @expo/cli, which otherwise omits both flags when APPLE_TEAM_ID is set.
test('a device build lets Xcode create the provisioning profiles', () => {
  const script = `
    const modulePath = require.resolve('@expo/cli/build/src/run/ios/XcodeBuild', {
      paths: [require.resolve('expo')],
    });
    require(modulePath)
      .getXcodeBuildArgsAsync({ projectRoot: process.cwd(), xcodeProject: {}, device: {} })
      .then((buildArguments) => console.log(buildArguments.join('\\n')));`;
  const output = execFileSync(process.execPath, ['--eval', script], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });

  expect(output.split('\n')).toEqual(
    expect.arrayContaining(['-allowProvisioningUpdates', '-allowProvisioningDeviceRegistration']),
  );
});

describe('app', () => {
  test('embeds the extension', () => {
    expect(listBuildPhaseFiles(APP, 'PBXCopyFilesBuildPhase')).toEqual(['DoorstepWidgets.appex']);
  });

  test('registers the URL scheme "app"', () => {
    const { CFBundleURLTypes } = readPlist('ios/Doorstep/Info.plist');

    expect(CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain('app');
  });

  test('adopts the scene life cycle', () => {
    expect(readPlist('ios/Doorstep/Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  test('compiles iosApp', () => {
    expect(getSourceGroup(APP).path).toBe('../iosApp');
  });

  test.each([
    'AppGroupIdentifier.generated.swift',
    'CoreBundle.generated.swift',
    'Localizable.xcstrings',
    'SnapshotFile.swift',
  ])('shares %s with the extension', (fileName) => {
    const sharedFiles = getSourceGroup(EXTENSION).exceptions.find(
      ({ props }) => props.target === getTarget(APP),
    );

    expect(sharedFiles.props.membershipExceptions).toContain(`_shared/${fileName}`);
  });

  test('autolinks SharedStoreModule', () => {
    const providerPath = resolvePath('ios/ExpoModulesProvider.swift');
    runProjectBinary(projectDirectory, 'expo-modules-autolinking', [
      'generate-modules-provider',
      `--target=${providerPath}`,
      `--target-name=${APP}`,
      '--podfile-properties-file-path=ios/Podfile.properties.json',
    ]);
    const registrations = fs.readFileSync(providerPath, 'utf8').matchAll(/module: (\w+)\.self/g);

    expect([...registrations].map(([, className]) => className)).toEqual(['SharedStoreModule']);
  });

  test('bundles its privacy manifest', () => {
    expect(listBuildPhaseFiles(APP, 'PBXResourcesBuildPhase')).toContain('PrivacyInfo.xcprivacy');
  });
});

describe('extension', () => {
  test('is a WidgetKit extension', () => {
    expect(readPlist('ios', getBuildSetting(EXTENSION, 'INFOPLIST_FILE')).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test("has a bundle identifier under the app's", () => {
    expect(getBuildSetting(EXTENSION, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      'app.doorstep.checklist.widget',
    );
  });

  test('compiles the widget directory', () => {
    expect(getSourceGroup(EXTENSION).path).toBe('widget');
  });

  test('links JavaScriptCore', () => {
    expect(listBuildPhaseFiles(EXTENSION, 'PBXFrameworksBuildPhase')).toContain(
      'JavaScriptCore.framework',
    );
  });

  test.each(['MaterialDesignIcons.ttf', 'Pretendard-Bold.otf', 'Pretendard-Medium.otf'])(
    'can load the font %s',
    (fileName) => {
      expect(readPlist('targets/widget/Info.plist').UIAppFonts).toContain(fileName);
      expect(fs.readdirSync(resolvePath('targets/widget/generated'))).toContain(fileName);
    },
  );
});

test.each(['ios/Doorstep', 'targets/widget'])(
  'the privacy manifest in %s declares no tracking and no collected data',
  (directory) => {
    expect(readPlist(directory, 'PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  },
);

describe('localization', () => {
  const GALLERY_CATALOG_PATH = 'targets/widget/generated/WidgetGallery.xcstrings';
  const PHRASE_CATALOG_PATH = 'iosApp/AppShortcuts.xcstrings';

  test('adds Korean to the known regions', () => {
    expect(xcodeProject.rootObject.props.knownRegions).toEqual(['en', 'Base', 'ko']);
  });

  test.each([
    GALLERY_CATALOG_PATH,
    PHRASE_CATALOG_PATH,
    'targets/widget/_shared/Localizable.xcstrings',
  ])('has Korean for every key of %s', (catalogPath) => {
    const { strings } = readJson(catalogPath);

    expect(Object.keys(strings).filter((key) => !strings[key].localizations?.ko)).toEqual([]);
  });

  test.each(Object.keys(WIDGET_SIZES_BY_KIND))('has gallery texts for %s', (kind) => {
    expect(Object.keys(readJson(GALLERY_CATALOG_PATH).strings)).toEqual(
      expect.arrayContaining([`${kind}.name`, `${kind}.description`]),
    );
  });

  test('has the app name in every Siri phrase, as Xcode requires', () => {
    const phrases = Object.values(readJson(PHRASE_CATALOG_PATH).strings)
      .flatMap(({ localizations }) => Object.values(localizations))
      .flatMap(({ stringSet }) => stringSet.values);

    expect(phrases.filter((phrase) => !phrase.includes('${applicationName}'))).toEqual([]);
  });
});
