import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { userFixture } from '../../../../dev/fixtures/account';
import { regionFixture } from '../../../../dev/fixtures/region';
import { ApiError } from '../../../api/errors';
import { HelpScreenView } from './HelpScreen.view';

const UUID = '3f2b8c1e-7d4a-4b69-9e05-c81a6f2d47b3';

const meta = {
  title: 'Account/Help',
  component: HelpScreenView,
  args: {
    support: regionFixture.support,
    error: null,
    isOnline: true,
    failedContact: null,
    onBack: action('onBack'),
    onOpenContact: action('onOpenContact'),
    onRetry: action('onRetry'),
    onShare: action('onShare'),
  },
} satisfies Meta<typeof HelpScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Guest: Story = {};

export const SignedIn: Story = {
  args: { reference: { type: 'email', value: userFixture.email } },
};

export const Payment: Story = {
  args: { topic: 'payment', reference: { type: 'order', value: UUID } },
};

export const Order: Story = { args: { ...Payment.args, topic: 'order' } };

export const TransferLimit: Story = {
  args: { ...SignedIn.args, topic: 'transferLimit' },
};

export const Ticket: Story = {
  args: { topic: 'ticket', reference: { type: 'ticket', value: UUID } },
};

export const SignIn: Story = { args: { ...SignedIn.args, topic: 'signIn' } };

export const NoContacts: Story = {
  args: { ...Payment.args, support: { phone: null, email: null, url: null } },
};

export const Offline: Story = { args: { ...Payment.args, isOnline: false } };

export const LinkFailed: Story = {
  args: {
    ...Payment.args,
    failedContact: { type: 'email', value: 'help@example.org' },
  },
};

export const Loading: Story = { args: { support: undefined } };

export const LoadFailed: Story = {
  args: { support: undefined, isOnline: false, error: new ApiError('offline') },
};
