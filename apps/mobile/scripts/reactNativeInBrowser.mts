import path from 'node:path';

import { normalizePath, type Plugin } from 'vite';

const SOURCE = normalizePath(path.resolve(import.meta.dirname, '../src'));

/** The app's own code gets `src/web/reactNative.ts` for `react-native`. That folder and libraries get react-native-web. */
export const reactNativeInBrowser = (): Plugin => ({
  name: 'react-native-in-browser',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native$/ },
    handler(_, importer = '') {
      const isApp = importer.startsWith(`${SOURCE}/`) && !importer.startsWith(`${SOURCE}/web/`);
      return isApp ? `${SOURCE}/web/reactNative.ts` : this.resolve('react-native-web', `${SOURCE}/main.tsx`);
    },
  },
});
