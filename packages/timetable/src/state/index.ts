export * from './lessons';
export * from './limits';
export * from './rooms';
export * from './state';
export * from './tally';
export * from './trail';
