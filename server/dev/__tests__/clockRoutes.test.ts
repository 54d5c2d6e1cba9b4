import express from 'express';
import supertest from 'supertest';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTestClient } from '../../test/testClient.js';
import { addDateHeader, createAdjustableClock } from '../adjustableClock.js';
import { createClockRouter } from '../clockRoutes.js';

let client, clock, pollTimes;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-10T02:00:00Z') });
  clock = createAdjustableClock();
  pollTimes = [];
  client = createTestClient(
    createClockRouter({
      clock,
      timeZone: 'Europe/Paris',
      pollFeeds: async () => void pollTimes.push(clock.getCurrentTime()),
    }),
  );
});
afterEach(() => vi.useRealTimers());

const putTime = time => client.put('/clock').send({ time });
const fetchClock = async () => (await client.get('/clock')).body;

it('keeps running from the time that was set', async () => {
  await putTime('2027-01-10T05:00:00+01:00');
  vi.advanceTimersByTime(60_000);

  expect(await fetchClock()).toMatchObject({
    time: '2027-01-10T05:01:00.000+01:00',
    offsetMs: 7_200_000,
  });
});

it('returns to the real time for null', async () => {
  await putTime('2027-01-12T07:00:00Z');
  await putTime(null);

  expect((await fetchClock()).offsetMs).toBe(0);
});

it('polls the feeds at the new time', async () => {
  await putTime('2027-01-12T07:00:00Z');

  expect(pollTimes).toEqual([new Date('2027-01-12T07:00:00Z')]);
});

it('refuses a time without an offset', async () => {
  expect((await putTime('2027-01-12T07:00:00')).status).toBe(400);
});

it.each([
  ['2027-01-12T03:00:00+01:00', '2027-01-12T08:00:00.000+01:00'],
  ['2027-01-12T23:00:00+01:00', '2027-01-13T08:00:00.000+01:00'],
  ['2027-03-26T09:00:00+01:00', '2027-03-29T08:00:00.000+02:00'],
])('at %s, the next weekday morning is %s', async (time, expectedMorning) => {
  await putTime(time);

  expect((await fetchClock()).nextWeekdayMorning).toBe(expectedMorning);
});

it('writes its time in the Date header', async () => {
  await putTime('2027-01-12T07:00:00Z');

  const response = await supertest(addDateHeader(express(), clock)).get('/');

  expect(response.headers.date).toBe('Tue, 12 Jan 2027 07:00:00 GMT');
});
