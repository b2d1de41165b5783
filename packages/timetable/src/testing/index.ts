export * from './buildSchool';
