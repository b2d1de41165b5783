export * from './client';
export * from './samples';
export * from './schoolOwner';
export * from './scratchPostgres';
export * from './serverProcess';
export * from './standIn';
