export * from './xlsx/workbookBytes';
