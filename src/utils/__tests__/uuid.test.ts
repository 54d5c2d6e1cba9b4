import { createUuid } from '../uuid';

it('sets the version and variant digits', () => {
  const uuid = createUuid(byteCount => new Uint8Array(byteCount).fill(0xff));

  expect(uuid).toBe('ffffffff-ffff-4fff-8fff-ffffffffffff');
});
