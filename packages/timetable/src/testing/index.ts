export * from './buildSchool';
export * from './madeUpSchool';
