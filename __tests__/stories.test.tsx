import { composeStories } from '@storybook/react';
import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { ComponentType } from 'react';
import type { ReactTestInstance } from 'react-test-renderer';
import { Pressable } from 'react-native';
import { advanceTime, renderWithProviders } from '../dev/testing';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const SETTLING_TIME_MS = 500;

const storyFiles = readdirSync(SOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).filter(file => file.endsWith('.stories.tsx'));

function isExposedPressable(element: ReactTestInstance) {
  // Pressability gives the host view of every pressable an onClick handler.
  return (
    typeof element.type === 'string' &&
    (element.props.onClick !== undefined ||
      (String(element.type) === 'Text' &&
        element.props.onPress !== undefined)) &&
    element.props.accessible !== false &&
    !isHiddenFromAccessibility(element)
  );
}

function listUnlabelledPressables() {
  return screen.UNSAFE_root.findAll(isExposedPressable)
    .map(({ props }) => ({
      role: props.role ?? props.accessibilityRole,
      label: props['aria-label'] ?? props.accessibilityLabel,
    }))
    .filter(({ role, label }) => !role || !label);
}

it('detects a pressable without a label', () => {
  renderWithProviders(<Pressable role="button" onPress={jest.fn()} />);

  expect(listUnlabelledPressables()).toEqual([{ role: 'button' }]);
});

describe.each(storyFiles)('%s', storyFile => {
  const stories = composeStories(
    require(path.join(SOURCE_DIRECTORY, storyFile)),
  );

  it.each(Object.entries<ComponentType>(stories))(
    'renders %s with a role and a label on every pressable',
    async (_name, Story) => {
      renderWithProviders(<Story />);
      await advanceTime(SETTLING_TIME_MS);

      expect(listUnlabelledPressables()).toEqual([]);
    },
  );
});
