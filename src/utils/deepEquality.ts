import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares arrays and plain objects by content, and anything else by identity. */
export function areDeeplyEqual(left: object, right: object): boolean {
  return replaceEqualDeep(left, right) === left;
}
