/**
 * Design system: space and shape
 */

export const spacing = {
  xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32,
};

export const radius = { control: 12, card: 16, round: 999 };

export const TOUCH_TARGET = 44;

/** Keeps lines readable on a tablet. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' };

export const row = { flexDirection: 'row', alignItems: 'center' };
