export * from './fetFile';
export * from './importing';
export * from './workbookFile';
