import { productFixtures } from '../../../../../dev/fixtures/tickets';
import {
  buildGroupTicket,
  buildWalletTicket,
  walletTicketFixtures,
} from '../../../../../dev/fixtures/walletTickets';
import type { WalletTicket } from '../../wallet/types';
import { summarizeWallet } from '../walletSummary';

const { activeSingle, unusedSingle, secondUnusedSingle, startedMulti } =
  walletTicketFixtures;

function parseTime(clockTime: string) {
  return Date.parse(`2027-01-11T${clockTime}+01:00`);
}

function listSections(ticket: WalletTicket, clockTime: string) {
  return Object.entries(summarizeWallet([ticket], parseTime(clockTime)))
    .filter(([, entries]) => entries.length > 0)
    .map(([sectionName]) => sectionName);
}

describe('summarizeWallet', () => {
  it.each([
    ['09:03:59', ['active']],
    ['09:04:00', ['expired']],
  ])(
    'lists a single ticket of 08:04 at %s under %j',
    (clockTime, expectedSections) => {
      expect(listSections(activeSingle, clockTime)).toEqual(expectedSections);
    },
  );

  it('lists a 10-trip ticket as active and unused during a trip', () => {
    const ticket = buildWalletTicket({
      product: productFixtures.multi,
      activationTimes: ['2027-01-11T08:04:00+01:00'],
    });

    expect(listSections(ticket, '08:12')).toEqual(['active', 'unused']);
  });

  it("offers another device's active ticket for transfer only", () => {
    expect(
      listSections({ ...activeSingle, isOnThisDevice: false }, '08:12'),
    ).toEqual(['onOtherDevices']);
  });

  it('lists a group once, until its first expiry', () => {
    const ticket = buildGroupTicket('07:50', '07:50', '08:05');

    expect(summarizeWallet([ticket], parseTime('08:12')).active).toMatchObject([
      { travellerCount: 3, expiresAtMs: parseTime('08:50') },
    ]);
  });

  it('counts only the travellers whose trip has not expired', () => {
    const ticket = buildGroupTicket('07:50', '07:50', '08:05');

    expect(summarizeWallet([ticket], parseTime('08:50')).active).toMatchObject([
      { travellerCount: 1, expiresAtMs: parseTime('09:05') },
    ]);
  });

  it("sets another device's active ticket apart from a ticket with as many trips left", () => {
    const tickets = [startedMulti, buildGroupTicket('08:05')].map(ticket => ({
      ...ticket,
      isOnThisDevice: false,
    }));

    const { onOtherDevices } = summarizeWallet(tickets, parseTime('08:12'));

    expect(onOtherDevices.map(({ active }) => active?.expiresAtMs)).toEqual([
      parseTime('09:05'),
      undefined,
    ]);
  });

  it('groups only the tickets that are interchangeable', () => {
    const newMulti = buildWalletTicket({
      id: 'new-multi',
      product: productFixtures.multi,
    });

    const { unused } = summarizeWallet(
      [unusedSingle, newMulti, secondUnusedSingle, startedMulti],
      parseTime('08:12'),
    );

    expect(unused.map(({ ticket, count }) => [ticket.id, count])).toEqual([
      ['ticket-multi', 1],
      ['ticket-single', 2],
      ['new-multi', 1],
    ]);
  });
});
