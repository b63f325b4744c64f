export { default as IsPreloadedContext } from './IsPreloadedContext';
export { default as useAnnouncement } from './useAnnouncement';
export { default as useAppStateListener } from './useAppStateListener';
export { default as useCompactFontScale } from './useCompactFontScale';
export { default as useFocusRegistry, useFocusedKey } from './useFocusRegistry';
export { default as useI18n, I18nContext } from './useI18n';
export { default as useMeasuredWidth } from './useMeasuredWidth';
export { default as useIsNarrow, useIsExtraNarrow } from './useIsNarrow';
