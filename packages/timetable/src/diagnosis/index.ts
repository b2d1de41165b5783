export * from './precheck';
export * from './proof';
export * from './reason';
export * from './report';
export * from './searchProofs';
