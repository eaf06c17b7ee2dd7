export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { dialog: 12, card: 14, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const TWO_PANE_MIN_WIDTH = 700;
export const COLUMN_MAX_WIDTH = 560;
export const CONTENT_MAX_WIDTH = 1100;
export const DIALOG_MAX_WIDTH = 400;
