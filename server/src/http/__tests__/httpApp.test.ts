import { Router } from 'express';
import { expect, it } from 'vitest';
import { createTestClient } from '../../../test/testClient.js';

const client = createTestClient(
  Router().get('/echo', (request, response) => {
    response.json({ text: request.query.text });
  }),
);
const { headers } = await client.get('/echo?text=first');

it('forbids every cache to store a response', () => {
  expect(headers['cache-control']).toBe('no-store');
});

it.each([{}, { 'Cache-Control': 'no-cache' }])(
  'answers 304 for an unchanged body to a request with %o',
  async requestHeaders => {
    const response = await client
      .get('/echo?text=first')
      .set({ ...requestHeaders, 'If-None-Match': headers.etag });

    expect(response).toMatchObject({ status: 304, text: '' });
  },
);

it('sends a body that has changed', async () => {
  const response = await client
    .get('/echo?text=second')
    .set('If-None-Match', headers.etag);

  expect(response).toMatchObject({ status: 200, body: { text: 'second' } });
});

it('keeps a browser from sniffing, running or framing a response', () => {
  expect(headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});
