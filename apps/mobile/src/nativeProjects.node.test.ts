import { execFileSync, spawnSync } from 'node:child_process';
import { accessSync, constants, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

const app = path.resolve(import.meta.dirname, '..');
const read = (file) => readFileSync(path.join(app, file), 'utf8');

test('iOS starts from a scene delegate that the project compiles', () => {
  const [, name] = /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(
    read('ios/SchoolTimetable/Info.plist'),
  );
  const source = read(`ios/SchoolTimetable/${name}.swift`);
  expect(source).toContain(`class ${name}: UIResponder, UIWindowSceneDelegate`);
  expect(source).toContain(`withModuleName: "${JSON.parse(read('app.json')).name}"`);
  expect(read('ios/SchoolTimetable.xcodeproj/project.pbxproj')).toContain(`/* ${name}.swift in Sources */,`);
});

test('the manifests have what the stores and the libraries ask for', () => {
  const info = read('ios/SchoolTimetable/Info.plist');
  for (const key of ['NSPhotoLibraryUsageDescription', 'NSPhotoLibraryAddUsageDescription']) {
    expect(info).toMatch(new RegExp(`<key>${key}</key>\\s*<string>.{40,}</string>`));
  }
  const privacy = read('ios/SchoolTimetable/PrivacyInfo.xcprivacy');
  for (const kept of ['EmailAddress', 'UserID', 'Name', 'OtherUserContent', 'PurchaseHistory', 'CustomerSupport']) {
    expect(privacy).toContain(`<string>NSPrivacyCollectedDataType${kept}</string>`);
  }

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:enableOnBackInvokedCallback="false"');
  const [, rules] = /android:dataExtractionRules="@(xml\/\w+)"/.exec(manifest);
  const [, transfer] = read(`android/app/src/main/res/${rules}.xml`).split('device-transfer>');
  for (const domain of ['root', 'file', 'database'])
    expect(transfer).toContain(`<exclude domain="${domain}" path="." />`);
});

test('a build for the stores needs the legal pages and an https server', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'release-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const check = (privacyUrl, url) => {
    writeFileSync(path.join(folder, 'legal.json'), JSON.stringify({ privacyUrl, termsUrl: 'https://example.org/t' }));
    writeFileSync(path.join(folder, 'server.json'), JSON.stringify({ url }));
    return spawnSync(process.execPath, [path.join(app, 'scripts/checkRelease.mjs'), folder], { encoding: 'utf8' });
  };
  expect(check('', 'https://example.org')).toMatchObject({ status: 1, stderr: expect.stringContaining('privacyUrl') });
  expect(check('https://example.org/p', 'http://localhost:3000').stderr).toContain('server.json');
  expect(check('https://example.org/p', 'https://example.org')).toMatchObject({ status: 0, stderr: '' });
  for (const build of ['android/app/build.gradle', 'ios/SchoolTimetable.xcodeproj/project.pbxproj']) {
    expect(read(build)).toContain('scripts/checkRelease.mjs');
  }
});

test('the Gradle wrapper comes from the installed React Native', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'gradle-wrapper-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  execFileSync(process.execPath, [path.join(app, 'scripts/copyGradleWrapper.mjs'), folder]);
  accessSync(path.join(folder, 'gradlew'), constants.X_OK);
  expect(readdirSync(path.join(folder, 'gradle/wrapper'))).toEqual(['gradle-wrapper.jar', 'gradle-wrapper.properties']);
});
