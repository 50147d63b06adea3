/** A live `resourceChanged` event invalidates every key that starts with the resource's name. */
export const queryKeys = {
  account: ['account'],
} as const;
