export * from './diagnosis';
export * from './discomfort';
export * from './editing';
export * from './importing';
export * from './rules';
export * from './terms';
