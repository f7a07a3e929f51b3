export const SPACING = { page: 16, gap: 12, controlGap: 8 };

export const RADII = { badge: 8, control: 14, card: 16, summaryCard: 20, sheet: 24, full: 999 };

export const SIZES = { touchTarget: 48, button: 52, mainButton: 64 };

export const FLOATING_SHADOW = '0 4px 14px rgba(11, 16, 26, 0.2)';

export const TRANSITION_MS = 220;
