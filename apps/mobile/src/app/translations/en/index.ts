export * from './common';
export * from './lesson';
export * from './problems';
export * from './records';
export * from './school';
