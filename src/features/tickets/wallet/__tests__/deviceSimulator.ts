import type { AxiosRequestConfig } from 'axios';
import { createFakeServices } from '../../../../../dev/fakes';
import {
  createFakeBillingClient,
  useFakeBillingStore,
} from '../../../../../dev/fakes/billing';
import { createFakeDatabase } from '../../../../../dev/fakes/database';
import { createFakeSecureStorage } from '../../../../../dev/fakes/secureStorage';
import { privateApiMock, publicApiMock } from '../../../../../dev/testing';
import type { RealServer } from '../../../../../dev/testing/realServer';
import type { Schemas } from '../../../../api/types';
import { createPaymentGateway } from '../../payment/paymentGateway';
import { getCurrentTimeMs } from '../../../../store/clock';
import { startSession } from '../../../../store/session';
import { getTripsLeft, listTravellers } from '../../utils/ticketState';
import { activateTicket } from '../activateTicket';
import { syncWallet } from '../syncWallet';
import { readWallet } from '../walletStore';

export type NetworkFault = 'none' | 'lostRequest' | 'lostResponse';

function sumTrips(tickets: { activations: unknown[]; tripsLeft: number }[]) {
  return {
    used: tickets.reduce((sum, ticket) => sum + ticket.activations.length, 0),
    left: tickets.reduce((sum, ticket) => sum + ticket.tripsLeft, 0),
  };
}

async function isFulfilled(promise: Promise<unknown>) {
  const [result] = await Promise.allSettled([promise]);
  return result.status === 'fulfilled';
}

/** The app's wallet and payment code for a new user, connected to `server` by an unreliable network. */
export async function createDeviceSimulator(server: RealServer) {
  const session = await server.createSession();
  const secureStorage = createFakeSecureStorage();
  const network = { isOnline: true, nextFaults: [] as NetworkFault[] };
  /** Counted at the payment sheet, independently of the wallet and the server. */
  const paidTripsByOrderId = new Map<string, number>();
  let databaseFile: Uint8Array | undefined;

  async function forwardRequest({
    method,
    url,
    headers,
    data,
  }: AxiosRequestConfig): Promise<[number, unknown]> {
    const fault = network.isOnline ? network.nextFaults.shift() : 'lostRequest';
    if (fault === 'lostRequest') {
      throw new Error('Request lost');
    }

    const response = await fetch(server.apiUrl + url, {
      method,
      headers: { ...headers },
      body: data,
    });
    const body = await response.text();
    if (fault === 'lostResponse') {
      throw new Error('Response lost');
    }
    return [response.status, body];
  }

  function startServices() {
    const billingClient = createFakeBillingClient({
      createReceipt({ orderId, product, qty }) {
        paidTripsByOrderId.set(orderId, product.trips * qty);
        return server.createReceipt(orderId, product.id, qty);
      },
    });
    return createFakeServices({
      secureStorage,
      paymentGateway: createPaymentGateway(billingClient),
      database: createFakeDatabase({
        initialFile: databaseFile,
        onCommit: file => (databaseFile = file),
      }),
    });
  }

  async function fetchFromServer(path: string) {
    const response = await fetch(server.apiUrl + path, {
      headers: { Authorization: `Bearer ${session.token}` },
    });
    return response.json();
  }

  useFakeBillingStore.setState({ unfinishedTransactions: [] });
  for (const apiMock of [publicApiMock, privateApiMock]) {
    apiMock.reset();
    apiMock.onAny().reply(forwardRequest);
  }
  startSession(session);
  let services = startServices();

  return {
    network,
    paidTripsByOrderId,

    /** Returns early if the order has to be polled, as when the app is killed at that point. */
    buyProduct: (productId: string, qty: number) =>
      new Promise<unknown>(resolve =>
        services.paymentGateway
          .buy(productId, qty, () => resolve('pending'))
          .then(resolve, resolve),
      ),

    /** Adds the travellers to those that the ticket has, if it is active. */
    async tryActivateTicket(ticketIndex: number, travellerCount: number) {
      const { tickets } = await readWallet(services.database, session.userId);
      const ticket = tickets[ticketIndex % tickets.length];
      const activeTravellerCount = ticket
        ? listTravellers(ticket, getCurrentTimeMs()).length
        : 0;

      return isFulfilled(
        activateTicket(services.database, session.userId, ticket?.id, {
          travellerCount,
          activeTravellerCount,
        }),
      );
    },

    trySyncWallet: () => isFulfilled(syncWallet(services)),

    restartApp() {
      services = startServices();
    },

    async countDeviceTrips() {
      const { tickets } = await readWallet(services.database, session.userId);
      return sumTrips(
        tickets.map(ticket => ({ ...ticket, tripsLeft: getTripsLeft(ticket) })),
      );
    },

    countServerTrips: async () =>
      sumTrips((await fetchFromServer('/tickets')).tickets),

    /** NaN if the server has settled an order that was never paid. */
    async countSettledTrips() {
      const { orders }: Schemas['OrderList'] = await fetchFromServer('/orders');
      return orders
        .filter(order => order.status === 'paid')
        .reduce(
          (sum, order) => sum + (paidTripsByOrderId.get(order.id) ?? NaN),
          0,
        );
    },
  };
}
