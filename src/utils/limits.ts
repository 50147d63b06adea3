// The server's limits, so that a field can refuse input before it is sent or while offline.
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_ITEM_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_QUANTITY = 100_000;
