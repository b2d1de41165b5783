export * from './arbitraries';
export * from './buildSchool';
export * from './checker';
export * from './madeUpSchool';
