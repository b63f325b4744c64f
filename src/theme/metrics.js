/** Every margin, padding and gap. `lg` is the screen margin, and `md` separates cards. */
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const CONTROL_RADIUS = 12;
export const CARD_RADIUS = 16;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 720;

/** The height of a screen's footer and of the tab bar, without the bottom safe area. */
export const BOTTOM_BAR_HEIGHT = 68;

/** Keeps content at a readable width on a tablet. */
export const CENTERED_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

/** Caps text scaling in badges, tables and other layouts of a fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
