export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;

/** Lists and forms stop growing at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

/** Text in bars of fixed height stops following the system text scale at this multiple. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const RADII = { card: 16, control: 14, block: 12, sheet: 26 };
