import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  buildOrder,
  productFixtures,
  productListFixture,
} from '../../../../dev/fixtures/tickets';
import { ApiError } from '../../../api/errors';
import { CoverageSheet } from '../components/CoverageSheet';
import { getCoverage } from '../utils/coverage';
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
    onChooseGroupProduct: action('onChooseGroupProduct'),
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

export const Default: Story = { args: { quantity: 1 } };

export const SeveralSingles: Story = { args: { quantity: 4 } };

export const MultiTrip: Story = {
  args: { selectedProduct: productFixtures.multi, quantity: 1 },
};

export const NoMultiTripProduct: Story = {
  args: {
    productList: {
      ...productListFixture,
      products: [productFixtures.single, productFixtures.day],
    },
  },
};

export const CoveredLines: Story = {
  render: args => (
    <>
      <BuyTicketsScreenView {...args} />
      <CoverageSheet
        productName={productFixtures.single.name}
        coverage={getCoverage(productListFixture.networks, 'single')}
        onClose={action('onClose')}
      />
    </>
  ),
};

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

export const Refunded: Story = { args: { purchase: { status: 'refunded' } } };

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
