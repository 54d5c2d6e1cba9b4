import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { scheduleFixture } from '../../../../../dev/fixtures/favourites';
import { ScheduleSheetView } from './ScheduleSheet.view';

const meta = {
  title: 'Favourites/Schedule',
  component: ScheduleSheetView,
  args: {
    name: 'Work',
    initialSchedule: scheduleFixture,
    hasInitialReminder: false,
    onSave: action('onSave'),
    onClose: action('onClose'),
  },
} satisfies Meta<typeof ScheduleSheetView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const New: Story = {};

export const WithoutDays: Story = {
  args: {
    initialSchedule: { weekdays: [], kind: 'departAt', time: '17:30' },
    hasInitialReminder: true,
    onRemove: action('onRemove'),
  },
};
