import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  homeFavouriteFixture,
  stopFavouriteFixture,
} from '../../../../../dev/fixtures/favourites';
import { RenameDialog } from './RenameDialog';

const meta = {
  title: 'Favourites/Rename',
  component: RenameDialog,
  args: { onSave: action('onSave'), onCancel: action('onCancel') },
} satisfies Meta<typeof RenameDialog>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Place: Story = { args: { favourite: homeFavouriteFixture } };

export const Stop: Story = { args: { favourite: stopFavouriteFixture } };
