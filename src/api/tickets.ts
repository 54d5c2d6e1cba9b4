import { privateApi, publicApi } from './clients';
import type { Schemas } from './types';

export async function registerDeviceKey(publicKey: string): Promise<void> {
  await privateApi.put('/device', { body: { publicKey } });
}

export async function fetchWallet(): Promise<Schemas['Wallet']> {
  const response = await privateApi.get('/tickets');
  return response.data;
}

export async function submitActivation(
  ticketId: string,
  activation: Schemas['ActivationRequest'],
): Promise<void> {
  await privateApi.post('/tickets/{id}/activate', {
    path: { id: ticketId },
    body: activation,
  });
}

export async function fetchRevokedDeviceKeys(): Promise<string[]> {
  const response = await publicApi.get('/ticket-keys');
  return response.data.revokedDeviceKeys;
}

export async function transferTickets(): Promise<void> {
  await privateApi.post('/tickets/transfer');
}
