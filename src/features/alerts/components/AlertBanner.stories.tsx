import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  detourAlertFixture,
  strikeAlertFixture,
} from '../../../../dev/fixtures/alerts';
import { Screen } from '../../../components/layout';
import { AlertBanner } from './AlertBanner';

const meta = {
  title: 'Alerts/Banner',
  component: AlertBanner,
  args: { onPress: action('onPress') },
  render: args => (
    <Screen title="Banner">
      <AlertBanner {...args} />
    </Screen>
  ),
} satisfies Meta<typeof AlertBanner>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Single: Story = { args: { alerts: [detourAlertFixture] } };

export const Multiple: Story = {
  args: { alerts: [strikeAlertFixture, detourAlertFixture] },
};
