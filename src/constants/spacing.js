export const GUTTER = 16;
export const CARD_GAP = 12;
export const CHIP_GAP = 8;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const ROW_ICON_SIZE = 44;

export const RADII = { control: 14, card: 18, tile: 20, overlay: 24, pill: 999 };

export const CARD_SHADOW = "0 1px 3px rgba(17, 32, 42, 0.08)";
