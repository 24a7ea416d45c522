export const PAGE_ENTER = { ms: 220, rise: 8 } as const;

export const PRESSED = { opacity: 0.82, scale: 0.975 } as const;

/** How soon after a tap, and how near it, another counts as the second half of a double tap. */
export const SECOND_TAP = { ms: 450, reach: 22 } as const;
