import { expect, it } from 'vitest';
import { extractCode } from '../../test/accountApi.js';
import { createTestServer } from '../../test/testServer.js';

const email = 'rider@example.org';
const { client, database, inbox, logLines } = await createTestServer();

await client.post('/auth/code').send({ email }).expect(204);
const code = extractCode(inbox.listMessages(email)[0]);
const { token } = (
  await client.post('/auth/verify').send({ email, code }).expect(200)
).body;
const { itineraries } = (
  await client
    .get('/plan?fromLat=45.69123&fromLon=5.912&toLat=45.6446&toLon=5.869')
    .expect(200)
).body;
await client.get(`/itineraries/${itineraries[0].id}`).expect(200);
await client.get('/places?query=Technolac').expect(200);
await client.get('/stops/nearby?lat=45.69123&lon=5.912').expect(200);
await client.get('/Technolac?lat=45.69123').expect(404);

// A failing query must not log its parameters or the row that it touched.
await database.$client.query("alter table users add check (display_name = '')");
await client
  .patch('/account')
  .auth(token, { type: 'bearer' })
  .send({ displayName: 'Technolac' })
  .expect(500);

const log = logLines.join('');

it('logs route patterns', () => {
  expect(log).toContain('"route":"/itineraries/:id"');
});

it.each([
  ['coordinate', '45.69123'],
  ['search text', 'Technolac'],
  ['itinerary id', itineraries[0].id],
  ['token', token],
  ['code', new RegExp(`\\b${code}\\b`)],
  ['e-mail address', email],
])('logs no %s', (_name, value) => {
  expect(log).not.toMatch(value);
});
