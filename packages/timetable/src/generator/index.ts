export * from './createGeneration';
export * from './generation';
