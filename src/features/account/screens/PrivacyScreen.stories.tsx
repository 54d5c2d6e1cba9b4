import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { PrivacyScreenView } from './PrivacyScreen.view';

const meta = {
  title: 'Account/Privacy',
  component: PrivacyScreenView,
  args: { onBack: action('onBack') },
} satisfies Meta<typeof PrivacyScreenView>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
