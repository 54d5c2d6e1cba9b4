import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { OnboardingView } from './OnboardingScreen.view';

const meta = {
  title: 'Onboarding/Onboarding',
  component: OnboardingView,
  args: {
    permissionName: 'location',
    isRequesting: false,
    onAllow: action('onAllow'),
    onSkip: action('onSkip'),
  },
} satisfies Meta<typeof OnboardingView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Location: Story = {};

export const Requesting: Story = { args: { isRequesting: true } };

export const Notifications: Story = {
  args: { permissionName: 'notifications' },
};
