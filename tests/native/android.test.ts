import { basename, dirname, parse } from 'node:path';
import { TOGGLE_URL } from '../../src/domain/quickAccess/incomingLink';
import { MAIN_DISPLAY_ID, planLaunch } from '../../src/domain/quickAccess/launchPlan';
import { FRAME_PRESETS } from '../../src/domain/quickAccess/windowFrame';
import { ANDROID_DIRECTORY, KOTLIN_DIRECTORY, listFiles, listMatches, parseXmlFile, readText } from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;
const xmlPaths = listFiles(ANDROID_DIRECTORY, /\.xml$/);
const kotlinPaths = listFiles(KOTLIN_DIRECTORY, /\.kt$/);
const manifest = parseXmlFile(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
const notificationSource = readText('src/services/device/deviceNotifications.ts');

function listAttributes(parent, tagName, attributeName = 'android:name') {
  return [...parent.getElementsByTagName(tagName)].map(element => element.getAttribute(attributeName)).filter(Boolean);
}

/** Returns names such as `string/app_name`. */
function listDefinedResources() {
  return listFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(path => {
    const [type] = basename(dirname(path)).split('-');
    if (type === 'values') {
      return [...readText(path).matchAll(/<(\w+) name="(\w+)"/g)].map(([, tagName, name]) => `${tagName}/${name}`);
    }
    return [`${type}/${parse(path).name}`, ...listMatches(readText(path), /@\+(id\/\w+)/g)];
  });
}

function listUsedResources() {
  return [
    ...xmlPaths.flatMap(path => listMatches(readText(path), /@(\w+\/\w+)/g)),
    ...kotlinPaths.flatMap(path => listMatches(readText(path), /\bR\.(\w+\.\w+)/g)).map(name => name.replace('.', '/')),
    ...listMatches(notificationSource, /smallIcon: '(\w+)'/g).map(name => `drawable/${name}`),
  ];
}

test.each(xmlPaths)('%s is well-formed', path => {
  expect(() => parseXmlFile(path)).not.toThrow();
});

test('every resource that is used is defined', () => {
  // AppCompat defines the resources whose names start with `abc_`.
  const usedResources = listUsedResources().filter(name => !name.includes('/abc_'));

  expect(listDefinedResources()).toEqual(expect.arrayContaining(usedResources));
});

test('every translatable string has an Arabic translation', () => {
  const listNames = directory =>
    listMatches(readText(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`), /name="(\w+)">/g);

  expect(listNames('values-ar')).toEqual(listNames('values'));
});

test.each(listAttributes(manifest, '*').filter(name => name.startsWith('.')))('the class %s exists', relativeName => {
  const className = relativeName.slice(1);

  expect(readText(`${KOTLIN_DIRECTORY}/${className}.kt`)).toContain(`class ${className} `);
});

test.each([
  ['VIEW', 'android:scheme', 'http', '.MainActivity'],
  ['VIEW', 'android:scheme', 'https', '.MainActivity'],
  ['VIEW', 'android:host', 'open', '.MainActivity'],
  ['VIEW', 'android:host', 'toggle', '.ToggleActivity'],
  ['SEND', 'android:mimeType', 'text/plain', '.MainActivity'],
])('%s with %s %s starts %s', (action, attributeName, value, expectedActivity) => {
  const activities = [...manifest.getElementsByTagName('intent-filter')]
    .filter(filter => listAttributes(filter, 'action').includes(`android.intent.action.${action}`))
    .filter(filter => listAttributes(filter, 'category').includes('android.intent.category.DEFAULT'))
    .filter(filter => listAttributes(filter, 'data', attributeName).includes(value))
    .map(filter => filter.parentNode.getAttribute('android:name'));

  expect(activities).toEqual([expectedActivity]);
});

test('the activity that the notification starts is declared', () => {
  const [relativeName] = listMatches(notificationSource, /launchActivity: 'app\.peekmark(\.\w+)'/g);

  expect(listAttributes(manifest, 'activity')).toContain(relativeName);
});

test('the foreground service has the type specialUse and its permission', () => {
  expect(listAttributes(manifest, 'service', 'android:foregroundServiceType')).toEqual(['specialUse']);
  expect(listAttributes(manifest, 'uses-permission')).toContain('android.permission.FOREGROUND_SERVICE_SPECIAL_USE');
});

test.each(['CAMERA', 'RECORD_AUDIO', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
  'the manifest removes the permission %s, which every page would receive',
  permissionName => {
    const permission = [...manifest.getElementsByTagName('uses-permission')].find(
      element => element.getAttribute('android:name') === `android.permission.${permissionName}`,
    );

    expect(permission.getAttribute('tools:node')).toBe('remove');
  },
);

test('pages may use http', () => {
  expect(listAttributes(manifest, 'application', 'android:usesCleartextTraffic')).toEqual(['true']);
});

test('LaunchPlan.kt reads the keys that planLaunch writes', () => {
  const plan = planLaunch('normal', { preferredDisplayId: 'Monitor', frames: { Monitor: FRAME_PRESETS.center } });

  const readKeys = listMatches(readText(`${KOTLIN_DIRECTORY}/LaunchPlan.kt`), /\.(?:get|opt)\w+\("(\w+)"\)/g);

  expect(new Set(readKeys)).toEqual(new Set(listMatches(JSON.stringify(plan), /"(\w+)":/g)));
});

test.each([
  ['ToggleActivity.kt', TOGGLE_URL],
  ['Displays.kt', MAIN_DISPLAY_ID],
])('%s uses the same "%s" as TypeScript', (fileName, constant) => {
  expect(readText(`${KOTLIN_DIRECTORY}/${fileName}`)).toContain(`"${constant}"`);
});
