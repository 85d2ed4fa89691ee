import { XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { removeProject, runPrebuild, runProjectBinary } from './runPrebuild';
import { STATUS_MESSAGES } from '../../src/locales/statusMessages';

const APP = 'android/app/src/main';
const MODULE = 'modules/doorstep-platform/android/src/main';
const QUICK_ADD_ACTIVITY = 'app.doorstep.platform.QuickAddActivity';

let projectDirectory;

beforeAll(() => {
  projectDirectory = runPrebuild('android');
}, 120000);

afterAll(() => removeProject(projectDirectory));

function listFileNames(directory) {
  return fs.readdirSync(path.join(projectDirectory, directory));
}

/** Resolves to the root element of the XML file at `filePath`, as an xml2js object. */
async function readXml(filePath) {
  const text = fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
  return Object.values(await XML.parseXMLAsync(text))[0];
}

/** Returns the attributes of `element` without their namespace prefixes. */
function getAttributes(element) {
  return Object.fromEntries(
    Object.entries(element.$).map(([name, value]) => [name.split(':').pop(), value]),
  );
}

async function readComponent(sourceSet, tagName, className) {
  const { application } = await readXml(`${sourceSet}/AndroidManifest.xml`);
  return application[0][tagName].find((element) => getAttributes(element).name === className);
}

async function readProvider(widgetName) {
  const receiver = await readComponent(APP, 'receiver', `.widget.${widgetName}`);
  const { resource } = getAttributes(receiver['meta-data'][0]);
  return {
    ...getAttributes(receiver),
    ...getAttributes(await readXml(`${APP}/res/${resource.slice(1)}.xml`)),
  };
}

/** Follows `reference` ("@string/name") as Android does for the resource `qualifier`. */
async function resolveString(reference, qualifier, sourceSet = APP) {
  if (!reference.startsWith('@string/')) return reference;
  const directories = [`${sourceSet}/res/values${qualifier}`, `${sourceSet}/res/values`];
  const files = await Promise.all(
    directories.flatMap((directory) =>
      listFileNames(directory).map((name) => readXml(`${directory}/${name}`)),
    ),
  );
  const element = files
    .flatMap(({ string = [] }) => string)
    .find(({ $ }) => `@string/${$.name}` === reference);
  return resolveString(element._, qualifier, sourceSet);
}

describe.each([
  ['LockChecklist', '4', '1', '250dp', '40dp'],
  ['HomeChecklist', '4', '2', '250dp', '110dp'],
  ['NextCheck', '2', '2', '40dp', '40dp'],
  ['SingleItem', '2', '2', '40dp', '40dp'],
  ['Parking', '2', '2', '110dp', '40dp'],
  ['Counter', '2', '2', '40dp', '40dp'],
])('%s', (widgetName, targetCellWidth, targetCellHeight, minResizeWidth, minResizeHeight) => {
  test('declares its default and minimum sizes', async () => {
    const expectedSizes = { targetCellWidth, targetCellHeight, minResizeWidth, minResizeHeight };
    expect(await readProvider(widgetName)).toMatchObject({
      ...expectedSizes,
      resizeMode: 'horizontal|vertical',
    });
  });

  test('is eligible for the lock screen', async () => {
    expect((await readProvider(widgetName)).widgetCategory).toBe('home_screen|keyguard');
  });

  test.each(['drawable', 'drawable-b+ko'])('has a preview in %s', async (directory) => {
    const imageName = path.basename((await readProvider(widgetName)).previewImage);
    expect(listFileNames(`${APP}/res/${directory}`)).toContain(`${imageName}.png`);
  });
});

test.each([
  ['label', '', 'Parking'],
  ['label', '-b+ko', '주차'],
  ['description', '', 'Save the floor you parked on.'],
  ['description', '-b+ko', '주차한 층을 저장해요.'],
])('the picker %s in values%s is "%s"', async (attributeName, qualifier, expectedText) => {
  const provider = await readProvider('Parking');
  expect(await resolveString(provider[attributeName], qualifier)).toBe(expectedText);
});

test.each(['SingleItem', 'Counter'])('%s starts the chooser', async (widgetName) => {
  const { configure } = await readProvider(widgetName);
  expect(configure).toBe('app.doorstep.checklist.WidgetConfigurationActivity');
});

test('the chooser is not recreated by a change of appearance', async () => {
  const activity = await readComponent(APP, 'activity', '.WidgetConfigurationActivity');
  expect(getAttributes(activity).configChanges.split('|')).toContain('uiMode');
});

test('the widgets refresh after a reboot, an update, or a change of time or language', async () => {
  const receiver = await readComponent(
    MODULE,
    'receiver',
    'app.doorstep.platform.WidgetRefreshReceiver',
  );
  expect(receiver['intent-filter'][0].action.map((action) => getAttributes(action).name)).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.LOCALE_CHANGED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
  ]);
});

test('quick add shows over the lock screen in a private task of its own', async () => {
  expect(getAttributes(await readComponent(MODULE, 'activity', QUICK_ADD_ACTIVITY))).toMatchObject({
    showWhenLocked: 'true',
    taskAffinity: 'app.doorstep.quickadd',
    excludeFromRecents: 'true',
    exported: 'false',
  });
});

test.each(['.MainActivity', '.WidgetConfigurationActivity'])('%s needs an unlock', async (name) => {
  expect(getAttributes(await readComponent(APP, 'activity', name)).showWhenLocked).toBeUndefined();
});

test('the app shortcut starts quick add', async () => {
  const activity = await readComponent(APP, 'activity', '.MainActivity');
  const { resource } = getAttributes(activity['meta-data'][0]);
  const { shortcut } = await readXml(`${APP}/res/${resource.slice(1)}.xml`);
  expect(getAttributes(shortcut[0].intent[0])).toMatchObject({
    targetPackage: 'app.doorstep.checklist',
    targetClass: QUICK_ADD_ACTIVITY,
  });
});

test.each([
  ['en', ''],
  ['ko', '-b+ko'],
])('the tile has the title of quick add in %s', async (language, qualifier) => {
  const tile = await readComponent(MODULE, 'service', 'app.doorstep.platform.QuickAddTileService');
  const label = await resolveString(getAttributes(tile).label, qualifier, MODULE);
  expect(label).toBe(STATUS_MESSAGES[language].addItem);
});

test.each([
  ['INTERNET', 'android/app/src/release'],
  ['SYSTEM_ALERT_WINDOW', APP],
  ['READ_EXTERNAL_STORAGE', APP],
  ['WRITE_EXTERNAL_STORAGE', APP],
])('the permission %s is removed in %s', async (permissionName, sourceSet) => {
  const manifest = await readXml(`${sourceSet}/AndroidManifest.xml`);
  const expectedRule = { name: `android.permission.${permissionName}`, node: 'remove' };
  expect(manifest['uses-permission'].map(getAttributes)).toContainEqual(expectedRule);
});

test('backup is off', async () => {
  const { application } = await readXml(`${APP}/AndroidManifest.xml`);
  expect(getAttributes(application[0])).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all stored data', async (tagName) => {
  const rules = await readXml(`${MODULE}/res/xml/data_extraction_rules.xml`);
  expect(rules[tagName][0].exclude.map(({ $ }) => $.domain)).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
  );
});

test.each([
  ['assets/fonts', 'MaterialDesignIcons.ttf'],
  ['assets/fonts', 'Pretendard-Bold.otf'],
  ['assets/fonts', 'Pretendard-Medium.otf'],
  ['res/mipmap-xxxhdpi', 'ic_launcher_foreground.webp'],
  ['res/mipmap-xxxhdpi', 'ic_launcher_monochrome.webp'],
  ['res/drawable-xxxhdpi', 'splashscreen_logo.png'],
  ['res/drawable-night-xxxhdpi', 'splashscreen_logo.png'],
])('%s contains %s', (directory, fileName) => {
  expect(listFileNames(`${APP}/${directory}`)).toContain(fileName);
});

test('the app has a Korean name', async () => {
  expect(await resolveString('@string/app_name', '-b+ko')).toBe('"도어스텝"');
});

test('autolinking finds the local module', () => {
  const resolveArguments = ['resolve', '--platform', 'android', '--json'];
  const output = runProjectBinary(projectDirectory, 'expo-modules-autolinking', resolveArguments);
  const projects = JSON.parse(output).modules.flatMap((module) => module.projects);
  expect(projects.find(({ name }) => name === 'doorstep-platform')).toMatchObject({
    modules: [
      { classifier: 'app.doorstep.platform.QuickAddModule' },
      { classifier: 'app.doorstep.platform.SharedStoreModule' },
      { classifier: 'app.doorstep.platform.WidgetAlarmModule' },
    ],
    packages: ['app.doorstep.platform.LatestIntentPackage'],
  });
});
