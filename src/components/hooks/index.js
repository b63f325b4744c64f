export { default as useAsyncAction } from './useAsyncAction';
export { default as useLockout } from './useLockout';
export { default as useNewRowListener } from './useNewRowListener';
