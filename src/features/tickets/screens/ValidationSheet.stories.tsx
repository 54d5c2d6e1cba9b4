import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { productFixtures } from '../../../../dev/fixtures/tickets';
import {
  buildGroupTicket,
  buildTicketState,
  buildWalletTicket,
  walletTicketFixtures,
} from '../../../../dev/fixtures/walletTickets';
import { ValidationSheetView } from './ValidationSheet.view';

const {
  activeSingle,
  startedMulti,
  unusedSingle,
  unusedDayPass,
  expiredSingle,
} = walletTicketFixtures;
const newMulti = buildWalletTicket({
  id: 'new-multi',
  product: productFixtures.multi,
});
const activeGroup = buildGroupTicket('08:06', '08:06');

const meta = {
  title: 'Tickets/Validation sheet',
  component: ValidationSheetView,
  args: {
    ticketId: unusedSingle.id,
    state: buildTicketState(unusedSingle),
    isActivating: false,
    isClockWrong: false,
    onActivate: action('onActivate'),
    onChooseTicket: action('onChooseTicket'),
    onClose: action('onClose'),
    onOpenWallet: action('onOpenWallet'),
    onRetry: action('onRetry'),
    onShowCode: action('onShowCode'),
  },
} satisfies Meta<typeof ValidationSheetView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Single: Story = {};

export const MultiTrip: Story = {
  args: { state: buildTicketState(startedMulti) },
};

export const LastTrip: Story = {
  args: {
    state: buildTicketState(buildGroupTicket(...Array(7).fill('06:00'))),
    ticketWithMoreTrips: newMulti,
  },
};

export const Pass: Story = { args: { state: buildTicketState(unusedDayPass) } };

export const AddTraveller: Story = {
  args: { state: buildTicketState(activeGroup) },
};

export const Validating: Story = { args: { isActivating: true } };

export const WrongClock: Story = { args: { isClockWrong: true } };

export const Paid: Story = { args: { purchasedItems: '2 × Single ticket' } };

export const PaidMultiTrip: Story = {
  args: {
    state: buildTicketState(newMulti),
    purchasedItems: '1 × 10-trip ticket',
  },
};

export const PaidWhileAnotherIsActive: Story = {
  args: { ...Paid.args, state: buildTicketState(unusedSingle, activeSingle) },
};

export const AnotherTicketActive: Story = {
  args: { state: buildTicketState(newMulti, activeGroup) },
};

export const ActiveOnAnotherPhone: Story = {
  args: {
    state: buildTicketState(unusedSingle, {
      ...activeSingle,
      isOnThisDevice: false,
    }),
  },
};

export const UsedUp: Story = {
  args: { state: buildTicketState(expiredSingle) },
};

export const NotOnThisPhone: Story = {
  args: { state: { status: 'notOnThisDevice' } },
};

export const Loading: Story = { args: { state: { status: 'loading' } } };

export const StorageError: Story = {
  args: { state: { status: 'storageError' } },
};
