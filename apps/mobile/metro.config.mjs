import path from 'node:path';

import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

const repoRoot = path.resolve(import.meta.dirname, '../..');

export default mergeConfig(getDefaultConfig(import.meta.dirname), {
  watchFolders: ['node_modules', 'packages'].map((folder) => path.join(repoRoot, folder)),
});
