import { afterEach, expect, it, vi } from 'vitest';
import { parseDevSettings } from '../devSettings.js';

afterEach(() => vi.unstubAllEnvs());

it('binds to loopback when DEV_HOST is empty', () => {
  expect(parseDevSettings({ DEV_HOST: '' }).host).toBe('127.0.0.1');
});

it('resolves REGION_FILE against the directory in which npm ran', () => {
  vi.stubEnv('INIT_CWD', '/projects/rivelac');

  const settings = parseDevSettings({ REGION_FILE: '../data/region.json' });

  expect(settings.regionFilePath).toBe('/projects/data/region.json');
});

it('names the variable that holds an invalid port', () => {
  expect(() => parseDevSettings({ DEV_CONTROL_PORT: 'http' })).toThrow(
    'DEV_CONTROL_PORT',
  );
});
