// Never run. `npm run typecheck` fails if the compiler accepts one of these calls.
import { privateApi, publicApi } from '../src/api/clients';

export async function makeInvalidCalls(): Promise<void> {
  // @ts-expect-error The URL does not exist.
  publicApi.get('/regions');
  // @ts-expect-error The URL has no DELETE operation.
  publicApi.delete('/region');
  // @ts-expect-error The path parameter is missing.
  publicApi.get('/stops/{id}');
  // @ts-expect-error The path parameter is named id.
  publicApi.get('/stops/{id}', { path: { stopId: 'a' } });
  // @ts-expect-error The query parameter does not exist.
  privateApi.get('/orders', { query: { page: '2' } });
  // @ts-expect-error The query parameter is a string.
  privateApi.get('/orders', { query: { cursor: 2 } });
  // @ts-expect-error The body is missing.
  publicApi.post('/auth/code');
  // @ts-expect-error The body's field is named email.
  publicApi.post('/auth/code', { body: { address: 'a@example.org' } });
  // @ts-expect-error The operation has no body.
  privateApi.post('/tickets/transfer', { body: {} });
  // @ts-expect-error The response has no such field.
  (await publicApi.get('/region')).data.stops.at(0);
}
