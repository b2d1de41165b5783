export * from './cachedByIdentity';
export * from './diagnosis';
export * from './editing';
export * from './entities';
export * from './generator';
export * from './random';
export * from './rules';
export * from './work';
