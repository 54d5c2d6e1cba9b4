import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { buildOrder, productFixtures } from '../../../../dev/fixtures/tickets';
import { ApiError } from '../../../api/errors';
import { OrderSheet } from '../components/OrderSheet';
import { PurchaseHistoryScreenView } from './PurchaseHistoryScreen.view';

const { multi, day, month } = productFixtures;

const orders = [
  buildOrder({ id: '1', product: day, qty: 1, status: 'pending' }),
  buildOrder({ id: '2', createdAt: '2027-01-08T16:40:00Z' }),
  buildOrder({
    id: '3',
    product: multi,
    qty: 1,
    createdAt: '2027-01-05T06:48:00Z',
  }),
  buildOrder({
    id: '4',
    product: multi,
    qty: 1,
    status: 'failed',
    failureReason: 'refused',
    createdAt: '2027-01-05T06:45:00Z',
  }),
  buildOrder({
    id: '5',
    product: month,
    qty: 1,
    status: 'refunded',
    createdAt: '2026-12-14T18:20:00Z',
  }),
  buildOrder({
    id: '6',
    qty: 4,
    status: 'failed',
    failureReason: 'cancelled',
    createdAt: '2026-12-02T11:05:00Z',
  }),
  buildOrder({
    id: 'unmatched',
    status: 'failed',
    failureReason: 'refused',
    unmatchedPaymentRef: '2000000871',
    createdAt: '2026-11-20T09:12:00Z',
  }),
];

const meta = {
  title: 'Tickets/Purchase history',
  component: PurchaseHistoryScreenView,
  args: {
    isSignedIn: true,
    orders,
    error: null,
    onBack: action('onBack'),
    onBuy: action('onBuy'),
    onEndReached: action('onEndReached'),
    onOpenOrder: action('onOpenOrder'),
    onRefresh: async () => action('onRefresh')(),
    onSignIn: action('onSignIn'),
  },
} satisfies Meta<typeof PurchaseHistoryScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const GrantedAndPartlyRefunded: Story = {
  args: {
    orders: [
      buildOrder({ id: '1', qty: 1, totalCents: 0, isGranted: true }),
      buildOrder({
        id: '2',
        qty: 4,
        refundedCents: 450,
        createdAt: '2027-01-08T16:40:00Z',
      }),
    ],
  },
};

export const OrderDetails: Story = {
  render: args => (
    <>
      <PurchaseHistoryScreenView {...args} />
      <OrderSheet order={buildOrder()} onClose={action('onClose')} />
    </>
  ),
};

export const Offline: Story = { args: { error: new ApiError('offline') } };

export const Loading: Story = { args: { orders: undefined } };

export const LoadFailed: Story = {
  args: { orders: undefined, error: new ApiError('server') },
};

export const Empty: Story = { args: { orders: [] } };

export const SignedOut: Story = {
  args: { isSignedIn: false, orders: undefined },
};
