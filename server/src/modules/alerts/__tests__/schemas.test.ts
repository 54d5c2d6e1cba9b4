import { expect, it } from 'vitest';
import { alertsQuerySchema } from '../schemas.js';

it('keeps a comma that is part of a line id', () => {
  expect(
    alertsQuerySchema.parse({ lineIds: 'bus:1,2,rail:K2' }).lineIds,
  ).toEqual(['bus:1,2', 'rail:K2']);
});
