export const CHAINS = ['A', 'B', 'C'] as const;
export type Chain = (typeof CHAINS)[number];
