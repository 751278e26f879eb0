import { version } from '../../package.json';
import { listMatches, readText } from './projectFiles';

const gradleText = readText('android/app/build.gradle');
const xcodeProjectText = readText('ios/Peekmark.xcodeproj/project.pbxproj');

test('Android has the version in package.json', () => {
  expect(listMatches(gradleText, /versionName "(.+)"/g)).toEqual([version]);
});

test('both iOS configurations have the version in package.json', () => {
  expect(listMatches(xcodeProjectText, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

test('both iOS configurations have the build number of Android', () => {
  const [buildNumber] = listMatches(gradleText, /versionCode (\d+)/g);

  expect(listMatches(xcodeProjectText, /CURRENT_PROJECT_VERSION = (\d+);/g)).toEqual([buildNumber, buildNumber]);
});
