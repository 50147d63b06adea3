// The server's limits, so that a field can refuse input before it is sent or while offline.
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_LIST_NAME_LENGTH = 100;
export const MAX_ITEM_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_QUANTITY = 100_000;
export const MAX_PURCHASE_QUANTITY = 999;
export const MAX_RECIPE_NAME_LENGTH = 200;
export const MAX_SERVINGS = 999;
export const MAX_DEFAULT_SERVINGS = 20;
export const MAX_UNIT_LENGTH = 30;
export const MAX_STEP_LENGTH = 5000;
export const MAX_CHANGE_REQUEST_LENGTH = 300;
export const MAX_URL_LENGTH = 2000;
