import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { DEFAULT_POSITION } from '../../../../dev/fakes/device';
import { buildPlace } from '../../../../dev/fixtures/places';
import { createPinnedPlace } from '../utils/pinnedPlace';
import { MapPickerView } from './MapPicker.view';

const meta = {
  title: 'Places/Map',
  component: MapPickerView,
  args: {
    title: 'Destination',
    camera: { center: DEFAULT_POSITION, revision: 0 },
    place: buildPlace({ name: '12 Rue Davat', locality: 'Aix-les-Bains' }),
    isAddressUnknown: false,
    onMovePin: action('onMovePin'),
    onLocate: action('onLocate'),
    onSelect: action('onSelect'),
    onBack: action('onBack'),
  },
} satisfies Meta<typeof MapPickerView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Address: Story = {};

export const Loading: Story = { args: { place: null } };

export const OutsideServiceArea: Story = {
  args: { place: buildPlace({ isInServiceArea: false }) },
};

export const AddressUnknown: Story = {
  render: args => (
    <MapPickerView
      {...args}
      isAddressUnknown
      place={createPinnedPlace(DEFAULT_POSITION, undefined)}
    />
  ),
};
