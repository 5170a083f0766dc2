export const motion = { pressedScale: 0.95, quickMs: 150, gentleMs: 350 } as const;
