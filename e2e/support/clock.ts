import axios from 'axios';
import { CONTROL_URL } from './addresses';

/** A Tuesday. The server's clock and the phone's run from here in every test. */
export const START_TIME = '2027-01-12T08:00:00+01:00';

export async function resetServerClock() {
  await axios.put(`${CONTROL_URL}/clock`, { time: START_TIME });
}

export async function fetchServerTimeMs() {
  const { data } = await axios.get<{ time: string }>(`${CONTROL_URL}/clock`);
  return Date.parse(data.time);
}
