export * from './arbitraries';
export * from './buildSchool';
export * from './checker';
export * from './crampedSchools';
export * from './exhaustive';
export * from './impossibleSchools';
export * from './legality';
export * from './madeUpSchool';
