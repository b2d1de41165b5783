export * from './precheck';
export * from './proof';
export * from './searchProofs';
