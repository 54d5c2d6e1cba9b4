import axios from 'axios';
import type { Schemas } from '../../../src/api/types';
import type { Coordinate } from '../../../src/types/geometry';
import { apiBaseUrl, controlApiUrl } from '../serverUrls';

interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

interface FeedState {
  id: string;
  isAvailable: boolean;
}

interface InjectedAlert {
  id: string;
  lineIds: string[];
  title: string;
}

interface ClockState {
  time: string;
  offsetMs: number;
  nextWeekdayMorning: string;
}

const controlClient = axios.create({ baseURL: controlApiUrl });

export async function fetchMail(): Promise<MailMessage[]> {
  const response = await controlClient.get<{ messages: MailMessage[] }>(
    '/mail',
  );
  return response.data.messages;
}

export async function fetchFeeds(): Promise<FeedState[]> {
  const response = await controlClient.get<{ feeds: FeedState[] }>('/feeds');
  return response.data.feeds;
}

export async function updateFeed({
  id,
  isAvailable,
}: FeedState): Promise<void> {
  await controlClient.put(`/feeds/${id}`, { isAvailable });
}

export async function injectAlert(alert: InjectedAlert): Promise<void> {
  await controlClient.post('/alerts', alert);
}

export async function injectDelay(
  tripId: string,
  delayMin: number,
): Promise<void> {
  await controlClient.post('/delays', { tripId, delayMin });
}

export async function fetchClock(): Promise<ClockState> {
  const response = await controlClient.get<ClockState>('/clock');
  return response.data;
}

/** Null returns to the real time. */
export async function updateClock(time: string | null): Promise<void> {
  await controlClient.put('/clock', { time });
}

export async function fetchRegionCenter(): Promise<Coordinate> {
  const response = await axios.get<Schemas['Region']>(`${apiBaseUrl}/region`);
  return response.data.center;
}
