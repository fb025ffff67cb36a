export type Spacing = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;

export const spacing = { screenMargin: 20, cardPadding: 16, cardGap: 12 } as const;
export const radii = { input: 12, button: 14, card: 16, hero: 24, round: 999 } as const;
export const minHeights = { touchTarget: 48, button: 52, input: 56 } as const;

export const ICON_SIZE = 22;
/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 560;
