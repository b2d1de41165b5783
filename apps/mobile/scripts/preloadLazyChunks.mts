import type { Plugin } from 'vite';

/** Has a browser fetch what only imports and exports run, without running it, so that they work once offline. */
export const preloadLazyChunks = (): Plugin => ({
  name: 'preload-lazy-chunks',
  transformIndexHtml: (_, { chunk }) =>
    chunk?.dynamicImports.map((file) => ({
      tag: 'link',
      attrs: { rel: 'modulepreload', fetchpriority: 'low', crossorigin: true, href: `/${file}` },
      injectTo: 'body',
    })),
});
