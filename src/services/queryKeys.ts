/** A live `resourceChanged` event invalidates every key that starts with the resource's name. */
export const queryKeys = {
  account: ['account'],
  aisleOrders: ['stores', 'aisleOrders'],
  branches: (query: string) => ['branches', query],
  foodIndex: ['people', 'foodIndex'],
  pastItems: ['lists', 'pastItems'],
  storeConfig: ['storeConfig'],
  storeSet: ['stores', 'storeSet'],
} as const;
