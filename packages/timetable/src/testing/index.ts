export * from './arbitraries';
export * from './buildSchool';
export * from './checker';
export * from './crampedSchools';
export * from './exhaustive';
export * from './legality';
export * from './madeUpSchool';
