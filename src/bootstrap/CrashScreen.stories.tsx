import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { CrashScreen } from './CrashScreen';

const meta = {
  title: 'App/Crash',
  component: CrashScreen,
  args: { resetErrorBoundary: action('resetErrorBoundary') },
} satisfies Meta<typeof CrashScreen>;

export default meta;

export const Default: StoryObj<typeof meta> = {};
