export * from './diagnosis';
export * from './rules';
export * from './terms';
