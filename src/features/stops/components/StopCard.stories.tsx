import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { busStopFixture } from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ScreenScrollView } from '../../../components/layout';
import { MINUTE_MS } from '../../../constants/time';
import { LiveStopCard } from './LiveStopCard';
import { StopCard } from './StopCard';

const board = {
  stop: busStopFixture,
  departures: busStopFixture.departures,
  updatedAtMs: FIXTURE_NOW.getTime(),
};

const meta = {
  title: 'Stops/Card',
  component: StopCard,
  args: {
    board,
    subtitle: busStopFixture.locality,
    onPress: action('onPress'),
  },
  decorators: [
    Story => (
      <ScreenScrollView>
        <Story />
      </ScreenScrollView>
    ),
  ],
} satisfies Meta<typeof StopCard>;

export default meta;
type StopCardStory = StoryObj<typeof meta>;

export const Realtime: StopCardStory = {};

export const Cached: StopCardStory = {
  args: {
    board: { ...board, updatedAtMs: board.updatedAtMs - 6 * MINUTE_MS },
    hasAgeCaption: true,
  },
};

export const NoService: StopCardStory = {
  args: { board: { ...board, departures: [] } },
};

/** Stories have no server, so the card's request fails. */
export const Unavailable: StopCardStory = {
  render: ({ subtitle, onPress }) => (
    <LiveStopCard stop={busStopFixture} subtitle={subtitle} onPress={onPress} />
  ),
};
