export * from './rosterCsvExport';
export * from './rosterCsvImport';
export * from './rosterCsvPreview';
export * from './rosterCsvReader';
