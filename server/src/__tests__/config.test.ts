import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { parseServerConfig } from '../config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://rivelac@localhost/rivelac',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'no-reply@example.org',
  AUTH_SECRET: 'x'.repeat(32),
  TICKET_SIGNING_KEY: generateKeyPairSync('ed25519').privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
};

it.each(Object.keys(ENVIRONMENT))('has no default for %s', name => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(
    `${name}: must be`,
  );
});

it('sets no proxy count, exposes no metrics and accepts no receipt by default', () => {
  expect(parseServerConfig(ENVIRONMENT)).toMatchObject({
    port: 4000,
    trustedProxyCount: null,
    metrics: null,
    appStore: null,
  });
});

it.each([
  [{}, 30_000, 600],
  [{ RATE_LIMIT_PER_MINUTE: '900' }, 900, 900],
  [{ RATE_LIMIT_PER_SESSION_PER_MINUTE: '90' }, 30_000, 90],
])(
  'with %j, admits %i requests for a network and %i for a session',
  (variables, perNetworkPerMinute, perSessionPerMinute) => {
    expect(
      parseServerConfig({ ...ENVIRONMENT, ...variables }).requestLimits,
    ).toEqual({ perNetworkPerMinute, perSessionPerMinute });
  },
);

it('rejects a short AUTH_SECRET without printing it', () => {
  expect(() =>
    parseServerConfig({ ...ENVIRONMENT, AUTH_SECRET: 'secret' }),
  ).toThrow(
    /^Invalid environment: AUTH_SECRET: Too small: expected string to have >=32 characters$/,
  );
});

it('requires the App Store settings together', () => {
  expect(() =>
    parseServerConfig({ ...ENVIRONMENT, APP_STORE_BUNDLE_ID: 'app.rivelac' }),
  ).toThrow('APP_STORE_ENVIRONMENT: must be set');
});
