import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  buildBoard,
  OUTDATED_STOP_TIME_MS,
  outdatedStopFixture,
} from '../../../../dev/fixtures/boards';
import { busStopFixture } from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ScreenScrollView } from '../../../components/layout';
import { MINUTE_MS } from '../../../constants/time';
import { createNearbyBoard } from '../utils/storedBoards';
import { LiveStopCard } from './LiveStopCard';
import { StopCard } from './StopCard';

const meta = {
  title: 'Stops/Card',
  component: StopCard,
  args: {
    board: buildBoard(),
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
    board: buildBoard({ updatedAtMs: FIXTURE_NOW.getTime() - 6 * MINUTE_MS }),
    hasAgeCaption: true,
  },
};

export const PartlyKnown: StopCardStory = {
  args: {
    board: createNearbyBoard(outdatedStopFixture, OUTDATED_STOP_TIME_MS),
    hasAgeCaption: true,
  },
};

const truncatedStop = {
  ...busStopFixture,
  departures: busStopFixture.departures.slice(0, 1),
  isTruncated: true,
};

export const Truncated: StopCardStory = {
  args: { board: createNearbyBoard(truncatedStop, FIXTURE_NOW.getTime()) },
};

export const Updating: StopCardStory = {
  args: {
    board: createNearbyBoard(
      {
        ...truncatedStop,
        departures: outdatedStopFixture.departures.slice(0, 1),
      },
      OUTDATED_STOP_TIME_MS,
    ),
    isUpdating: true,
  },
};

export const NoService: StopCardStory = {
  args: { board: buildBoard({ departures: [] }) },
};

/** Stories have no server, so the card's request fails. */
export const Unavailable: StopCardStory = {
  render: ({ subtitle, onPress }) => (
    <LiveStopCard stop={busStopFixture} subtitle={subtitle} onPress={onPress} />
  ),
};
