export { createStyleHook, useColorStyles } from './createStyleHook';
export { FONT_ASSETS, FONT_FAMILIES } from './fonts';
export * from './metrics';
export { THEMES } from './themes';
export { TEXT_VARIANTS } from './typography';
