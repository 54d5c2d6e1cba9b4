import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  buildDeparture,
  lineFixtures,
  trainStopFixture,
} from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import {
  buildTimetableDirection,
  headwayTimetableFixture,
  timetableFixture,
} from '../../../../dev/fixtures/timetable';
import { ApiError } from '../../../api/errors';
import { DAY_MS, MINUTE_MS } from '../../../constants/time';
import { resolveSelection } from '../utils/timetable';
import { StopTimetableScreenView } from './StopTimetableScreen.view';

const [{ line, directions }] = timetableFixture.lines;
const [headwayLine] = headwayTimetableFixture.lines;
const timetable = {
  serviceDate: '2027-01-11',
  line,
  direction: directions[0],
  updatedAtMs: FIXTURE_NOW.getTime(),
};

const meta: Meta<typeof StopTimetableScreenView> = {
  title: 'Stops/Timetable',
  component: StopTimetableScreenView,
  args: {
    stop: timetableFixture.stop,
    serviceDate: '2027-01-11',
    lastServiceDate: '2027-07-04',
    selection: resolveSelection(timetableFixture, undefined, undefined),
    timetable,
    isLoading: false,
    isRealtimeUnavailable: false,
    error: null,
    isSpeaking: false,
    onSelectDate: action('onSelectDate'),
    onSelectLine: action('onSelectLine'),
    onSelectDirection: action('onSelectDirection'),
    onOpenTrip: action('onOpenTrip'),
    onToggleSpeech: action('onToggleSpeech'),
    onRetry: async () => action('onRetry')(),
    onBack: action('onBack'),
  },
};

export default meta;

type Story = StoryObj<typeof meta>;

export const Today: Story = {};

export const Disrupted: Story = {
  args: {
    timetable: {
      ...timetable,
      direction: buildTimetableDirection('Plage du Bourget', {
        '08:18': { expectedTime: '08:20' },
        '08:33': { cancelled: true },
        '08:48': { expectedTime: '08:53' },
        '09:23': { headsign: 'Technolac' },
        '12:38': { headsign: 'Technolac' },
      }),
    },
  },
};

export const OtherDate: Story = {
  args: {
    serviceDate: '2027-01-23',
    timetable: {
      ...timetable,
      serviceDate: '2027-01-23',
      direction: {
        ...directions[0],
        departures: directions[0].departures.map(departure => ({
          ...departure,
          scheduledAt: departure.scheduledAt.replace(
            '2027-01-11',
            '2027-01-23',
          ),
        })),
      },
    },
  },
};

export const PastMidnight: Story = {
  args: {
    timetable: {
      ...timetable,
      direction: {
        ...directions[0],
        departures: [
          '11T00:45',
          '11T08:18',
          '11T23:15',
          '11T23:45',
          '12T00:15',
          '12T00:45',
        ].map(dayAndTime =>
          buildDeparture(1, 'Plage du Bourget', '00:00', {
            id: dayAndTime,
            scheduledAt: `2027-01-${dayAndTime}:00+01:00`,
          }),
        ),
      },
    },
  },
};

export const LinesWithOneName: Story = {
  args: {
    stop: {
      ...trainStopFixture,
      lines: [
        lineFixtures.TER,
        {
          ...lineFixtures.TER,
          id: 'train:culoz',
          longName: 'Aix-les-Bains – Culoz',
        },
      ],
    },
    selection: { line: lineFixtures.TER, directions, direction: directions[0] },
  },
};

export const RealtimeUnavailable: Story = {
  args: { isRealtimeUnavailable: true },
};

export const ReadingAloud: Story = { args: { isSpeaking: true } };

export const HeadwayLine: Story = {
  args: {
    stop: headwayTimetableFixture.stop,
    selection: resolveSelection(headwayTimetableFixture, undefined, undefined),
    timetable: {
      ...timetable,
      line: headwayLine.line,
      direction: headwayLine.directions[0],
    },
  },
};

export const NoService: Story = {
  args: {
    selection: resolveSelection(timetableFixture, 'bus:12', undefined),
    timetable: undefined,
  },
};

export const Loading: Story = {
  args: {
    stop: undefined,
    selection: undefined,
    timetable: undefined,
    isLoading: true,
  },
};

export const Offline: Story = {
  args: {
    error: new ApiError('offline'),
    timetable: {
      ...timetable,
      updatedAtMs: FIXTURE_NOW.getTime() - 40 * MINUTE_MS,
    },
  },
};

export const StoredSchedule: Story = {
  args: {
    error: new ApiError('offline'),
    timetable: {
      ...timetable,
      updatedAtMs: FIXTURE_NOW.getTime() - 3 * DAY_MS,
      isStored: true,
    },
  },
};

export const ServerError: Story = {
  args: { ...Loading.args, isLoading: false, error: new ApiError('server') },
};
