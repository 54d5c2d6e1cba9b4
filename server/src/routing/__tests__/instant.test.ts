import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatInstant } from '../../model/instant.js';

it('formats whole seconds as Date.toISOString does', () => {
  fc.assert(
    fc.property(fc.nat(), seconds => {
      expect(formatInstant(seconds)).toBe(
        new Date(seconds * 1000).toISOString(),
      );
    }),
    { seed: 1 },
  );
});
