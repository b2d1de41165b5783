export { bestPoints } from './causes';
export { type Blocker, precheck } from './precheck';
export * from './proof';
export * from './reason';
export * from './report';
export { proveAround, searchProofs } from './searchProofs';
