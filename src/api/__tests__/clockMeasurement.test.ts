import AsyncStorage from '@react-native-async-storage/async-storage';
import { publicApiMock } from '../../../dev/testing';
import { getCurrentTime, useClockStore } from '../../store/clock';
import { publicClient } from '../clients';

/** The device's clock shows 07:12:00 when the request is sent. */
async function receiveServerTime(
  time: string,
  { delayMs = 0, headers = {} } = {},
) {
  publicApiMock.onGet('/health').replyOnce(() => {
    jest.setSystemTime(Date.now() + delayMs);
    return [200, {}, { date: `Mon, 11 Jan 2027 ${time} GMT`, ...headers }];
  });
  await publicClient.get('/health');
}

function formatCurrentTime() {
  return getCurrentTime().toISOString().slice(11, 19);
}

it.each(['07:08:00', '07:12:40'])('adopts the server time %s', async time => {
  await receiveServerTime(time);

  expect(formatCurrentTime()).toBe(time);
});

it('keeps running after a correction', async () => {
  await receiveServerTime('07:12:40');

  jest.advanceTimersByTime(5000);

  expect(formatCurrentTime()).toBe('07:12:45');
});

it('ignores a difference of one second', async () => {
  await receiveServerTime('07:11:59');

  expect(formatCurrentTime()).toBe('07:12:00');
});

it('is not set back by a slow response', async () => {
  await receiveServerTime('07:12:00', { delayMs: 9000 });

  expect(formatCurrentTime()).toBe('07:12:09');
});

it.each([{ age: '600' }, { 'cache-control': 'max-age=3600' }])(
  'ignores a response with %j',
  async headers => {
    await receiveServerTime('07:02:00', { headers });

    expect(formatCurrentTime()).toBe('07:12:00');
  },
);

it('restores a stored state that also has lastServerTimeMs', async () => {
  await AsyncStorage.setItem(
    'serverTime',
    '{"state":{"lastServerTimeMs":1799651280000,"clockOffsetMs":240000},"version":0}',
  );

  await useClockStore.persist.rehydrate();

  expect(formatCurrentTime()).toBe('07:08:00');
});
