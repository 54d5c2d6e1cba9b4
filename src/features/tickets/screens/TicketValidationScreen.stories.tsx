import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  deviceKeyFixture,
  productFixtures,
} from '../../../../dev/fixtures/tickets';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import {
  buildWalletTicket,
  walletTicketFixtures,
} from '../../../../dev/fixtures/walletTickets';
import { getValidationState } from '../utils/ticketState';
import type { WalletTicket } from '../wallet/types';
import {
  TicketValidationScreenView,
  type ValidationScreenState,
} from './TicketValidationScreen.view';

const {
  activeSingle,
  startedMulti,
  unusedSingle,
  unusedDayPass,
  expiredSingle,
} = walletTicketFixtures;

/** The state of the first ticket, in a wallet that holds all of `tickets`. */
function buildState(...tickets: WalletTicket[]): ValidationScreenState {
  const state = getValidationState(
    tickets,
    tickets[0].id,
    FIXTURE_NOW.getTime(),
  );
  return { ...state, deviceKey: deviceKeyFixture };
}

const meta = {
  title: 'Tickets/Validation',
  component: TicketValidationScreenView,
  args: {
    ticketId: '3f2b8c1e-7d4a-4b69-9e05-c81a6f2d47b3',
    state: buildState(unusedSingle),
    isActivating: false,
    hasSyncFailed: false,
    isClockWrong: false,
    onActivate: action('onActivate'),
    onBuy: action('onBuy'),
    onClose: action('onClose'),
    onOpenTicket: action('onOpenTicket'),
    onOpenWallet: action('onOpenWallet'),
    onRetry: action('onRetry'),
  },
} satisfies Meta<typeof TicketValidationScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Confirm: Story = {};

export const ConfirmTrip: Story = { args: { state: buildState(startedMulti) } };

export const ConfirmPass: Story = {
  args: { state: buildState(unusedDayPass) },
};

export const ConfirmWrongClock: Story = { args: { isClockWrong: true } };

export const Active: Story = { args: { state: buildState(activeSingle) } };

export const ActiveOffline: Story = {
  args: { ...Active.args, hasSyncFailed: true },
};

export const ActiveWrongClock: Story = {
  args: { ...Active.args, isClockWrong: true },
};

export const ActiveTrip: Story = {
  args: {
    state: buildState(
      buildWalletTicket({
        product: productFixtures.multi,
        activationTimes: ['2027-01-11T07:20:00+01:00'],
      }),
    ),
  },
};

export const ActivePass: Story = {
  args: {
    state: buildState(
      buildWalletTicket({
        product: productFixtures.month,
        activationTimes: ['2027-01-04T07:45:00+01:00'],
      }),
    ),
  },
};

export const AnotherTicketActive: Story = {
  args: { state: buildState(unusedSingle, activeSingle) },
};

export const ActiveOnAnotherPhone: Story = {
  args: {
    state: buildState(unusedSingle, { ...activeSingle, isOnThisDevice: false }),
  },
};

export const Expired: Story = { args: { state: buildState(expiredSingle) } };

export const NotOnThisPhone: Story = {
  args: { state: { status: 'notOnThisDevice' } },
};

export const Loading: Story = { args: { state: { status: 'loading' } } };

export const StorageError: Story = {
  args: { state: { status: 'storageError' } },
};
