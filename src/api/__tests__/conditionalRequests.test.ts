import {
  privateApiMock,
  publicApiMock,
  signInTestUser,
} from '../../../dev/testing';
import { MINUTE_MS } from '../../constants/time';
import { clearSession } from '../../store/session';
import { privateClient, publicClient } from '../clients';

let urlCount = 0;
let url: string;
let version: number;

function replyConditionally({ headers }) {
  const etag = `W/"${version}"`;

  return headers['If-None-Match'] === etag
    ? [304, '', { etag }]
    : [200, { version }, { etag }];
}

beforeEach(() => {
  url = `/resources/${++urlCount}`;
  version = 1;
  publicApiMock.onGet(/resources/).reply(replyConditionally);
  publicApiMock.onPut(/resources/).reply(replyConditionally);
  privateApiMock.onGet(/resources/).reply(replyConditionally);
});

it('resolves a 304 with the earlier body', async () => {
  await publicClient.get(url);

  expect(await publicClient.get(url)).toMatchObject({
    status: 304,
    data: { version: 1 },
  });
});

it('revalidates the newest body', async () => {
  await publicClient.get(url);
  version = 2;
  await publicClient.get(url);

  expect(await publicClient.get(url)).toMatchObject({
    status: 304,
    data: { version: 2 },
  });
});

it('rejects when a revalidation fails', async () => {
  await publicClient.get(url);
  publicApiMock.onGet(/resources/).reply(503);

  await expect(publicClient.get(url)).rejects.toMatchObject({ status: 503 });
});

it('sends no condition for other parameters', async () => {
  await publicClient.get(url, { params: { limit: 1 } });

  const { status } = await publicClient.get(url, { params: { limit: 2 } });

  expect(status).toBe(200);
});

it('sends no condition with a write', async () => {
  await publicClient.get(url);

  expect((await publicClient.put(url)).status).toBe(200);
});

it('sends no tag of a private response without the token', async () => {
  signInTestUser();
  await privateClient.get(url);

  expect((await publicClient.get(url)).status).toBe(200);
});

it('drops the bodies at sign-out', async () => {
  signInTestUser();
  await privateClient.get(url);

  clearSession();
  signInTestUser();

  expect((await privateClient.get(url)).status).toBe(200);
});

it('resolves a 304 whose body was dropped during the request', async () => {
  signInTestUser();
  await publicClient.get(url);

  const request = publicClient.get(url);
  clearSession();

  expect((await request).data).toEqual({ version: 1 });
});

it('drops a body that is no longer requested', async () => {
  await publicClient.get(url);

  jest.advanceTimersByTime(16 * MINUTE_MS);
  await publicClient.get('/resources/other');

  expect((await publicClient.get(url)).status).toBe(200);
});

it('repeats the name of an array parameter', () => {
  const params = { stopIds: ['a', 'b'] };

  expect(publicClient.getUri({ baseURL: '', url: '/stops', params })).toBe(
    '/stops?stopIds=a&stopIds=b',
  );
});
