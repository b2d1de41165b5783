export * from './diagnosis';
export * from './editing';
export * from './rules';
export * from './terms';
