import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { buildOrder, productFixtures } from '../../../../dev/fixtures/tickets';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import {
  buildGroupTicket,
  buildWalletTicket,
  walletTicketFixtures,
} from '../../../../dev/fixtures/walletTickets';
import { ApiError } from '../../../api/errors';
import { TransferDialog } from '../components/TransferDialog';
import { summarizeWallet, type WalletSummary } from '../utils/walletSummary';
import type { WalletTicket } from '../wallet/types';
import { TicketsScreenView } from './TicketsScreen.view';

const {
  activeSingle,
  startedMulti,
  unusedSingle,
  secondUnusedSingle,
  expiredSingle,
} = walletTicketFixtures;

function buildSummary(tickets: WalletTicket[]): WalletSummary {
  return summarizeWallet(tickets, FIXTURE_NOW.getTime());
}

const meta = {
  title: 'Tickets/Wallet',
  component: TicketsScreenView,
  args: {
    status: 'ready',
    summary: buildSummary(Object.values(walletTicketFixtures)),
    transferBlockedUntil: null,
    isSessionExpired: false,
    syncError: null,
    pendingOrders: [],
    onBuy: action('onBuy'),
    onOpenExpired: action('onOpenExpired'),
    onOpenHistory: action('onOpenHistory'),
    onOpenTicket: action('onOpenTicket'),
    onRefresh: async () => action('onRefresh')(),
    onSignIn: action('onSignIn'),
    onTransfer: action('onTransfer'),
  },
} satisfies Meta<typeof TicketsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const ActivePassAndTrip: Story = {
  args: {
    summary: buildSummary([
      buildWalletTicket({
        product: productFixtures.month,
        activationTimes: ['2027-01-04T07:45:00+01:00'],
      }),
      buildWalletTicket({
        product: productFixtures.multi,
        activationTimes: ['2027-01-11T07:20:00+01:00'],
      }),
    ]),
  },
};

export const ActiveGroup: Story = {
  args: {
    summary: buildSummary([buildGroupTicket('08:06', '08:06', '08:06')]),
  },
};

export const Guest: Story = { args: { status: 'guest' } };

export const Loading: Story = { args: { status: 'loading' } };

export const FirstSyncFailed: Story = {
  args: { status: 'loading', syncError: new ApiError('offline') },
};

export const StorageError: Story = { args: { status: 'storageError' } };

export const Empty: Story = { args: { status: 'empty' } };

export const OnlyExpired: Story = {
  args: { summary: buildSummary([expiredSingle]) },
};

export const Offline: Story = { args: { syncError: new ApiError('offline') } };

export const SyncFailed: Story = {
  args: { syncError: new ApiError('server') },
};

export const SessionExpired: Story = { args: { isSessionExpired: true } };

export const PendingOrder: Story = {
  args: { status: 'empty', pendingOrders: [buildOrder({ status: 'pending' })] },
};

export const OnAnotherPhone: Story = {
  args: {
    summary: buildSummary(
      [startedMulti, unusedSingle, secondUnusedSingle].map(ticket => ({
        ...ticket,
        isOnThisDevice: false,
      })),
    ),
  },
};

export const ActiveOnAnotherPhone: Story = {
  args: {
    summary: buildSummary(
      [
        buildGroupTicket('08:06', '08:06', '08:06'),
        activeSingle,
        unusedSingle,
      ].map(ticket => ({ ...ticket, isOnThisDevice: false })),
    ),
  },
};

export const ConfirmTransfer: Story = {
  ...OnAnotherPhone,
  render: args => (
    <>
      <TicketsScreenView {...args} />
      <TransferDialog onClose={action('onClose')} />
    </>
  ),
};

export const TransferLimitReached: Story = {
  args: {
    ...OnAnotherPhone.args,
    transferBlockedUntil: '2027-01-29T17:30:00Z',
  },
};
