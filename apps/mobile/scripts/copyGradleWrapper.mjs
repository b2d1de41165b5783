// React Native ships the Gradle wrapper that it is built with, so the repository need not hold one.
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const plugin = path.dirname(createRequire(import.meta.url).resolve('@react-native/gradle-plugin/package.json'));
const android = process.argv[2] ?? path.resolve(import.meta.dirname, '../android');

for (const name of ['gradlew', 'gradlew.bat', 'gradle/wrapper']) {
  cpSync(path.join(plugin, name), path.join(android, name), { recursive: true });
}
