export { wantedTwice } from './bundles';
export * from './compile';
export type * from './compiled';
export * from './masks';
export * from './slots';
