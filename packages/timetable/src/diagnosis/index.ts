export * from './precheck';
