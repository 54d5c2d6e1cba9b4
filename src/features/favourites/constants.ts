// Limits that the server enforces.
export const MAX_FAVOURITE_COUNT = 100;
export const MAX_LABEL_LENGTH = 300;

// ISO 8601: 1 is Monday.
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
