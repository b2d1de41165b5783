export * from './arbitraries';
export * from './buildSchool';
export * from './checker';
export * from './madeUpSchool';
export * from './crampedSchools';
export * from './exhaustive';
