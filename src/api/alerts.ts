import { publicApi } from './clients';
import type { Schemas } from './types';

/** Every current and upcoming alert. A `lineIds` filter would reveal the user's lines. */
export async function fetchAlerts(): Promise<Schemas['AlertList']> {
  const response = await publicApi.get('/alerts');
  return response.data;
}
