import { readRentalSystem } from '../readRentalSystem.js';

export function buildStation(overrides = {}) {
  return {
    station_id: 's1',
    name: 'Gare',
    lat: 45.688,
    lon: 5.909,
    ...overrides,
  };
}

export function buildStationStatus(overrides = {}) {
  return {
    station_id: 's1',
    num_bikes_available: 5,
    num_docks_available: 7,
    is_installed: true,
    is_renting: true,
    is_returning: true,
    ...overrides,
  };
}

/** Reads a system whose files have the given `data` members. */
export function readSystemFixture(
  dataByFileName,
  { envelope = {}, operatorUrlSchemes = [], isLanguageKeyed = false } = {},
) {
  const files = {
    system_information: { name: 'Vélolac', url: 'https://example.org/' },
    ...dataByFileName,
  };
  const feeds = Object.keys(files).map(name => ({ name, url: name }));
  const discovery = isLanguageKeyed ? { fr: { feeds } } : { feeds };

  return readRentalSystem(
    { feedId: 'rental', discoveryUrl: 'gbfs', operatorUrlSchemes },
    async url => ({
      last_updated: 1_800_000_000,
      ttl: 60,
      data: url === 'gbfs' ? discovery : files[url],
      ...envelope,
    }),
  );
}
