export const CARD_SHADOW = { boxShadow: '0 1px 4px rgba(24, 33, 27, 0.07)' } as const;
export const FLOATING_SHADOW = { boxShadow: '0 4px 20px rgba(24, 33, 27, 0.16)' } as const;

/** Reanimated skips the animation when the system's reduced-motion setting is on. */
export const SPRING = { duration: 220, dampingRatio: 0.85 } as const;
