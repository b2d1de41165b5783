export * from './tables';
export * from './terms';
