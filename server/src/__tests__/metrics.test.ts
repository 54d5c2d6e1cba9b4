import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/testServer.js';

const { metricsApp } = await createTestServer();
const { text } = await supertest(metricsApp).get('/metrics');

it.each([
  // 2027-05-11
  'rivelac_timetable_last_service_timestamp_seconds{feed="bus"} 1809993600',
  'rivelac_feed_match_rate{feed="bus"} 1',
  'rivelac_feed_up{feed="bikes",kind="gbfs"} 1',
  'rivelac_database_up 1',
  'rivelac_database_writable 1',
  'rivelac_database_pool_connections{state="busy"} 0',
  'rivelac_database_pool_waiting_queries 0',
])('exposes %s', expectedLine => {
  expect(text.split('\n')).toContain(expectedLine);
});
