export const PAGE_ENTER = { ms: 220, rise: 8 } as const;

export const PRESSED = { opacity: 0.82, scale: 0.975 } as const;
