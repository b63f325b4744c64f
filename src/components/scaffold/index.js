export { default as BrandedScreen } from './BrandedScreen';
export { default as HeaderAction } from './HeaderAction';
export { default as Screen } from './Screen';
