export { default as ErrorBoundary } from './ErrorBoundary';
export { default as I18nProvider } from './I18nProvider';
export { default as NoticeSnackbar } from './NoticeSnackbar';
export { default as PreferencesProvider } from './PreferencesProvider';
export { default as useAutomaticRestorePoint } from './useAutomaticRestorePoint';
