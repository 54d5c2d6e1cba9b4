import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  buildOrder,
  productFixtures,
  productListFixture,
} from '../../../../dev/fixtures/tickets';
import { ApiError } from '../../../api/errors';
import { BuyTicketsScreenView } from './BuyTicketsScreen.view';

const meta = {
  title: 'Tickets/Buy',
  component: BuyTicketsScreenView,
  args: {
    isPaymentSupported: true,
    productList: productListFixture,
    productsError: null,
    selectedProduct: productFixtures.single,
    quantity: 2,
    purchase: { status: 'idle' },
    pendingOrders: [],
    onChangeQuantity: action('onChangeQuantity'),
    onClose: action('onClose'),
    onFindOutlet: action('onFindOutlet'),
    onOpenHistory: action('onOpenHistory'),
    onPay: action('onPay'),
    onRefreshWallet: action('onRefreshWallet'),
    onSelectProduct: action('onSelectProduct'),
    onSignIn: action('onSignIn'),
    onTryAgain: action('onTryAgain'),
  },
} satisfies Meta<typeof BuyTicketsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Loading: Story = {
  args: { productList: undefined, selectedProduct: undefined },
};

export const LoadFailed: Story = {
  args: { ...Loading.args, productsError: new ApiError('offline') },
};

export const EarlierOrderPending: Story = {
  args: { pendingOrders: [buildOrder({ status: 'pending' })] },
};

export const Paying: Story = { args: { purchase: { status: 'paying' } } };

export const Paid: Story = { args: { purchase: { status: 'paid' } } };

export const Refused: Story = { args: { purchase: { status: 'failed' } } };

export const Cancelled: Story = { args: { purchase: { status: 'cancelled' } } };

export const Pending: Story = { args: { purchase: { status: 'pending' } } };

export const StillPending: Story = {
  args: { purchase: { status: 'stillPending' } },
};

export const PaidButNotDownloaded: Story = {
  args: { purchase: { status: 'notDownloaded' } },
};

export const PaidWithoutTickets: Story = {
  args: { purchase: { status: 'unmatched' } },
};

export const EarlierPaymentFound: Story = {
  args: { purchase: { status: 'earlierPayment' } },
};

export const SessionEndedAfterPayment: Story = {
  args: { purchase: { status: 'sessionEnded' } },
};

export const SessionEndedBeforePayment: Story = {
  args: {
    purchase: {
      status: 'error',
      error: new ApiError('problem', { status: 401 }),
    },
  },
};

export const OfflineAtPayment: Story = {
  args: { purchase: { status: 'error', error: new ApiError('offline') } },
};

export const NotOnSale: Story = {
  args: { purchase: { status: 'unavailable' } },
};

export const UnsupportedPhone: Story = { args: { isPaymentSupported: false } };
