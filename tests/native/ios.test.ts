import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { existsSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import plist from 'plist';
import { IOS_DIRECTORY, listFiles, listMatches, parseXmlFile, readText } from './projectFiles';

const projectText = readText('ios/Peekmark.xcodeproj/project.pbxproj');
const { objects } = parseXcodeProject(projectText);
const info = plist.parse(readText(`${IOS_DIRECTORY}/Info.plist`));
const sourcePaths = listFiles(IOS_DIRECTORY, /\.(swift|mm)$/);

/** Returns the paths of the files in the build phase `phaseType`, with every language of a localized file. */
function listPhasePaths(phaseType) {
  const phase = Object.values(objects).find(object => object.isa === phaseType);
  return phase.files
    .map(buildFileId => objects[buildFileId].fileRef)
    .flatMap(fileId => objects[fileId].children ?? fileId)
    .map(fileId => `ios/${objects[fileId].path}`)
    .sort();
}

function readStrings(language, fileName) {
  const text = readText(`${IOS_DIRECTORY}/${language}.lproj/${fileName}`);
  return Object.fromEntries(
    text
      .trim()
      .split('\n')
      .map(line => /^"([^"]+)" = "([^"]+)";$/.exec(line).slice(1)),
  );
}

test.each(listFiles(IOS_DIRECTORY, /\.(plist|xcprivacy)$/))('%s is well-formed', path => {
  expect(() => parseXmlFile(path)).not.toThrow();
});

test('every object that the Xcode project refers to is defined', () => {
  expect(listMatches(projectText, /\b([\dA-F]{24})\b/g).filter(id => !(id in objects))).toEqual([]);
});

test('the project compiles exactly the source files on disk', () => {
  expect(listPhasePaths('PBXSourcesBuildPhase')).toEqual(sourcePaths);
});

test('the project bundles exactly the resources on disk', () => {
  expect(listPhasePaths('PBXResourcesBuildPhase')).toEqual(listFiles(IOS_DIRECTORY, /\.(strings|xcassets|xcprivacy)$/));
});

test('every asset that is used is in the catalog', () => {
  const assetNames = listFiles(IOS_DIRECTORY, /\.(colorset|imageset)$/).map(path => parsePath(path).name);

  const usedNames = sourcePaths.flatMap(path => listMatches(readText(path), /named: ?@?"(\w+)"/gi));

  expect(assetNames).toEqual(expect.arrayContaining([...usedNames, ...Object.values(info.UILaunchScreen)]));
});

test('every image that the catalog names exists', () => {
  const imagePaths = listFiles(IOS_DIRECTORY, /Contents\.json$/).flatMap(path =>
    listMatches(readText(path), /"filename" ?: "(.+)"/g).map(name => path.replace('Contents.json', name)),
  );

  expect(imagePaths.filter(path => !existsSync(path))).toEqual([]);
});

test('the scene delegate that Info.plist names exists', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, className] = scene.UISceneDelegateClassName.split('.');

  expect(readText(`${IOS_DIRECTORY}/${className}.swift`)).toContain(`class ${className}:`);
});

test('the app registers the peekmark scheme', () => {
  expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['peekmark'] }]);
});

test('pages may use http', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoadsInWebContent).toBe(true);
});

test('the privacy manifest declares synced tabs as browsing history', () => {
  const manifest = plist.parse(readText(`${IOS_DIRECTORY}/PrivacyInfo.xcprivacy`));

  const dataTypes = manifest.NSPrivacyCollectedDataTypes.map(entry => entry.NSPrivacyCollectedDataType);

  expect(dataTypes).toContain('NSPrivacyCollectedDataTypeBrowsingHistory');
});

test('every usage description is localized', () => {
  const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

  expect(readStrings('en', 'InfoPlist.strings')).toEqual(Object.fromEntries(descriptions));
});

test.each(['AppShortcuts.strings', 'InfoPlist.strings', 'Localizable.strings'])(
  '%s is complete in Arabic',
  fileName => {
    expect(Object.keys(readStrings('ar', fileName))).toEqual(Object.keys(readStrings('en', fileName)));
  },
);

describe('KeyboardWindow', () => {
  const windowSource = readText(`${IOS_DIRECTORY}/KeyboardWindow.swift`);
  const moduleSource = readText(`${IOS_DIRECTORY}/PeekmarkKeyboard.mm`);

  test('posts the notifications that PeekmarkKeyboard observes', () => {
    const postedNames = listMatches(windowSource, /Notification\.Name\("(\w+)"\)/g);

    expect(postedNames.sort()).toEqual(listMatches(moduleSource, /name:@"(\w+)"/g).sort());
  });

  test('implements the action of the key commands', () => {
    const [actionName] = listMatches(moduleSource, /NSSelectorFromString\(@"(\w+):"\)/g);

    expect(windowSource).toContain(`@objc func ${actionName}(_ `);
  });
});
