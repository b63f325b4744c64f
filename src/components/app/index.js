export { default as DisplayProvider } from './DisplayProvider';
export { default as ErrorBoundary } from './ErrorBoundary';
export { default as NoticeSnackbar } from './NoticeSnackbar';
export { default as PreferencesProvider } from './PreferencesProvider';
