import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { allowPreviewOrigin } from '../previewCors.js';

async function getAllowedOrigin(origin) {
  const app = allowPreviewOrigin(express(), '127.0.0.1', 8081);
  const { headers } = await supertest(app)
    .options('/mail')
    .set('Origin', origin);
  return headers['access-control-allow-origin'];
}

it.each(['http://localhost:8081', 'http://127.0.0.1:8081'])(
  'allows %s',
  async origin => {
    expect(await getAllowedOrigin(origin)).toBe(origin);
  },
);

it.each(['http://localhost:3000', 'https://example.org'])(
  'does not allow %s',
  async origin => {
    expect(await getAllowedOrigin(origin)).toBeUndefined();
  },
);
