import { execFileSync } from 'node:child_process';
import { accessSync, constants, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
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

test('the Gradle wrapper comes from the installed React Native', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'gradle-wrapper-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  execFileSync(process.execPath, [path.join(app, 'scripts/copyGradleWrapper.mjs'), folder]);
  accessSync(path.join(folder, 'gradlew'), constants.X_OK);
  expect(readdirSync(path.join(folder, 'gradle/wrapper'))).toEqual(['gradle-wrapper.jar', 'gradle-wrapper.properties']);
});
