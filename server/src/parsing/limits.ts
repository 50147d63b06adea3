export const MAX_TEXT_LENGTH = 20_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SERVINGS = 999;
/** The number of named dishes and requested meals in one text. */
export const MAX_DISH_COUNT = 50;
