export const MAX_ITEM_COUNT = 1000;
export const LIST_FULL_MESSAGE = `A list holds up to ${MAX_ITEM_COUNT.toLocaleString('en')} items.`;
export const MAX_OPERATION_COUNT = 500;
export const MAX_LIST_NAME_LENGTH = 100;
export const MAX_UNIT_LENGTH = 30;
export const MAX_QUANTITY = 1_000_000;

export const ITEM_STATUSES = ['pending', 'confirmed', 'removed'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** A client removes or restores an item. The server derives `pending` from the item's conflicts. */
export const WRITABLE_ITEM_STATUSES = ['confirmed', 'removed'] as const;
export type WritableItemStatus = (typeof WRITABLE_ITEM_STATUSES)[number];

export const AVOID_FLAGS = ['none', 'asked', 'keptAnyway'] as const;
export type AvoidFlag = (typeof AVOID_FLAGS)[number];

export const MATCH_STATUSES = ['unpriced', 'matching', 'matched', 'conflicting', 'notFound', 'failed'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const REJECTION_CODES = ['invalidOperation', 'itemNotFound', 'listFull', 'listReadOnly'] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];
