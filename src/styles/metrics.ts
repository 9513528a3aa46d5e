export const GUTTER = 20;
export const GAP = 12;
export const CARD_PADDING = 16;
export const BORDER_WIDTH = 1.5;
export const CONTROL_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 520;

export const radii = {
    input: 14,
    button: 16,
    card: 20,
    sheet: 24,
    pill: 999,
};

export const shadows = {
    card: '0 2px 8px rgba(15, 23, 42, 0.06)',
    raised: '0 8px 24px rgba(15, 23, 42, 0.16)',
    primary: '0 8px 20px rgba(15, 110, 86, 0.24)',
};
