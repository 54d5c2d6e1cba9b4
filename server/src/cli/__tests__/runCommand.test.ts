import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { afterEach, expect, it, vi } from 'vitest';
import { runCommand } from '../runCommand.js';

afterEach(() => {
  vi.restoreAllMocks();
  process.exitCode = undefined;
});

it.each([
  [
    new pg.DatabaseError('permission denied', 0, 'error'),
    'A PostgreSQL query failed (permission denied).',
  ],
  [
    new Error('Connection terminated'),
    'A PostgreSQL query failed (Connection terminated).',
  ],
])(
  'prints %s without the query or its parameters',
  async (cause, expectedMessage) => {
    const mockPrintError = vi.spyOn(console, 'error').mockReturnValue();

    await runCommand(() =>
      Promise.reject(new DrizzleQueryError('select $1', ['secret'], cause)),
    );

    expect(mockPrintError.mock.calls).toEqual([[expectedMessage]]);
    expect(process.exitCode).toBe(1);
  },
);

it('rethrows a defect of the program', async () => {
  await expect(
    runCommand(() => Promise.reject(new TypeError('defect'))),
  ).rejects.toThrow(TypeError);
});
