export * from './createGeneration';
export * from './gapsToAllow';
export * from './generation';
