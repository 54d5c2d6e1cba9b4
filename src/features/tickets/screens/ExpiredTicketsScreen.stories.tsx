import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { walletTicketFixtures } from '../../../../dev/fixtures/walletTickets';
import { summarizeWallet } from '../utils/walletSummary';
import { ExpiredTicketsScreenView } from './ExpiredTicketsScreen.view';

const { expired } = summarizeWallet(
  Object.values(walletTicketFixtures),
  FIXTURE_NOW.getTime(),
);

const meta = {
  title: 'Tickets/Expired',
  component: ExpiredTicketsScreenView,
  args: { activations: expired, onBack: action('onBack') },
} satisfies Meta<typeof ExpiredTicketsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Empty: Story = { args: { activations: [] } };
