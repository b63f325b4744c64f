export { default as useAffiliationTables } from './useAffiliationTables';
export { default as useAsyncAction, waitForPaint } from './useAsyncAction';
export { default as useDisplayReader } from './useDisplayReader';
export { default as useDoubleTapGuard } from './useDoubleTapGuard';
export { default as useLockout } from './useLockout';
export { default as useNewRowListener } from './useNewRowListener';
export { default as useRow } from './useRow';
export { default as useTables } from './useTables';
export { default as useToday } from './useToday';
