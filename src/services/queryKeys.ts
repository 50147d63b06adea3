/** A live `resourceChanged` event invalidates every key that starts with the resource's name. */
export const queryKeys = {
  account: ['account'],
  aiUsage: ['aiUsage'],
  household: ['household'],
  invitePreview: (token: string) => ['invitePreview', token],
  notificationPermission: ['notificationPermission'],
  people: ['people'],
  planOffers: ['planOffers'],
  subscription: ['account', 'subscription'],
  aisleOrders: ['stores', 'aisleOrders'],
  branches: (query: string) => ['branches', query],
  foodIndex: ['people', 'foodIndex'],
  itemPreviews: (listId: string, branchId: string | undefined, items: object) => [
    'itemPreviews',
    listId,
    branchId,
    items,
  ],
  recipeAsDish: (recipe: object) => ['recipeAsDish', recipe],
  pastItems: ['lists', 'pastItems'],
  storeConfig: ['storeConfig'],
  storeSet: ['stores', 'storeSet'],
} as const;
