import { privateClient, publicClient } from './clients';
import type { Schemas } from './types';

export async function registerDeviceKey(publicKey: string): Promise<void> {
  await privateClient.put('/device', { publicKey });
}

export async function fetchWallet(): Promise<Schemas['Wallet']> {
  const response = await privateClient.get<Schemas['Wallet']>('/tickets');
  return response.data;
}

export async function submitActivation(
  ticketId: string,
  activation: Schemas['ActivationRequest'],
): Promise<void> {
  await privateClient.post(`/tickets/${ticketId}/activate`, activation);
}

export async function fetchRevokedDeviceKeys(): Promise<string[]> {
  const response =
    await publicClient.get<Schemas['TicketKeyList']>('/ticket-keys');
  return response.data.revokedDeviceKeys;
}

export async function transferTickets(): Promise<void> {
  await privateClient.post('/tickets/transfer');
}
