export const RADII = { header: 24, summaryCard: 18, card: 14, badge: 8, pill: 999 };

export const SCREEN_MARGIN = 16;

export const MIN_TOUCH_SIZE = 44;
