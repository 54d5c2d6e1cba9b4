import { publicApiMock } from '../../../dev/testing/apiMocks';
import { publicApi } from '../clients';

it('encodes a path parameter as one segment', async () => {
  publicApiMock.onGet().reply(200);

  await publicApi.get('/stops/{id}/departures', { path: { id: 'bus:a/b?' } });

  expect(publicApiMock.history.get[0].url).toBe(
    '/stops/bus%3Aa%2Fb%3F/departures',
  );
});
