export * from './common';
export * from './problems';
