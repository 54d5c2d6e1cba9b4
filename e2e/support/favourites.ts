import type { Device } from './Device';
import type { TestUser } from './users';

export async function openFavourites({ app }: Device) {
  await app.getByRole('tab', { name: 'Favourites' }).click();
}

export async function saveBusLine(
  { api }: Pick<TestUser, 'api'>,
  shortName: string,
  { alertOn = false } = {},
) {
  await api.post('/favourites', {
    kind: 'line',
    refId: `bus:${shortName}`,
    label: `Line ${shortName}`,
    alertOn,
  });
}

export async function fetchFavourites({ api }: TestUser) {
  const response = await api.get('/favourites');
  return response.data.favourites;
}
