export * from './courses';
export * from './defaults';
export * from './integrity';
export * from './names';
export * from './records';
export * from './schoolData';
export * from './version';
export * from './week';
