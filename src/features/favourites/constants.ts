// Limits that the server enforces.
export const MAX_FAVOURITE_COUNT = 100;
export const MAX_LABEL_LENGTH = 300;
