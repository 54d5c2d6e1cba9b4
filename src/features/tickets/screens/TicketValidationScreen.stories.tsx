import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { productFixtures } from '../../../../dev/fixtures/tickets';
import {
  buildGroupTicket,
  buildTicketState,
  buildWalletTicket,
  walletTicketFixtures,
} from '../../../../dev/fixtures/walletTickets';
import { TicketValidationScreenView } from './TicketValidationScreen.view';

const { activeSingle, unusedSingle, expiredSingle } = walletTicketFixtures;

const TICKET_ID = '9c41d7e2-6b08-4f3a-8d15-2e7a90b3c6f4';

const meta = {
  title: 'Tickets/Validation',
  component: TicketValidationScreenView,
  args: {
    ticketId: TICKET_ID,
    state: buildTicketState({ ...activeSingle, id: TICKET_ID }),
    hasSyncFailed: false,
    isClockWrong: false,
    onBuy: action('onBuy'),
    onClose: action('onClose'),
    onRetry: action('onRetry'),
    onValidate: action('onValidate'),
  },
} satisfies Meta<typeof TicketValidationScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Active: Story = {};

export const ActiveOffline: Story = { args: { hasSyncFailed: true } };

export const ActiveWrongClock: Story = { args: { isClockWrong: true } };

export const ActiveTrip: Story = {
  args: { state: buildTicketState(buildGroupTicket('07:20')) },
};

export const ActiveGroup: Story = {
  args: {
    state: buildTicketState(buildGroupTicket('08:11', '08:11', '08:11')),
  },
};

export const ActiveGroupOnLastTrips: Story = {
  args: {
    state: buildTicketState(buildGroupTicket(...Array(8).fill('08:11'))),
    hasSyncFailed: true,
  },
};

export const GroupPartlyExpired: Story = {
  args: {
    state: buildTicketState(buildGroupTicket('07:10', '07:10', '07:40')),
  },
};

export const ActivePass: Story = {
  args: {
    state: buildTicketState(
      buildWalletTicket({
        id: TICKET_ID,
        product: productFixtures.month,
        activationTimes: ['2027-01-04T07:45:00+01:00'],
      }),
    ),
  },
};

export const Expired: Story = {
  args: { state: buildTicketState({ ...expiredSingle, id: TICKET_ID }) },
};

export const ExpiredWithAnotherTicket: Story = {
  args: { ...Expired.args, nextTicket: unusedSingle },
};

export const TripExpired: Story = {
  args: { state: buildTicketState(buildGroupTicket('07:11')) },
};

export const Unused: Story = {
  args: { state: buildTicketState({ ...unusedSingle, id: TICKET_ID }) },
};

export const NotOnThisPhone: Story = {
  args: { state: { status: 'notOnThisDevice' } },
};

export const Loading: Story = { args: { state: { status: 'loading' } } };

export const StorageError: Story = {
  args: { state: { status: 'storageError' } },
};
