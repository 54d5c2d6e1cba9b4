import axios, { type AxiosInstance } from 'axios';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { API_URL, CONTROL_URL } from './addresses';

export const SIGN_IN_CODE = /\b\d{6}\b/;

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** Sends the user's token, for assertions on the server's state. */
  api: AxiosInstance;
}

export function createEmailAddress() {
  return `rider_${randomUUID().slice(0, 8)}@example.org`;
}

/** Signs a user in through the API, with the code from the development inbox. */
export async function createUser(
  email = createEmailAddress(),
): Promise<TestUser> {
  await axios.post(`${API_URL}/auth/code`, { email });
  await expect.poll(() => fetchSignInCode(email)).toBeDefined();
  const { data } = await axios.post(`${API_URL}/auth/verify`, {
    email,
    code: await fetchSignInCode(email),
  });

  const api = axios.create({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${data.token}` },
  });
  return { id: data.user.id, email, token: data.token, api };
}

/** Newest first. */
export async function fetchMails(email: string) {
  const { data } = await axios.get<{
    messages: { subject: string; text: string }[];
  }>(`${CONTROL_URL}/mail`, { params: { to: email } });
  return data.messages;
}

/** A purchase's receipt may be newer than the code. */
export async function fetchSignInCode(email: string) {
  return (await fetchMails(email))
    .map(({ subject }) => subject.match(SIGN_IN_CODE)?.[0])
    .find(Boolean);
}
