import { fireEvent, screen } from '@testing-library/react-native';
import { listDeviceEvents } from '../../../../dev/fakes';
import {
  homeFavouriteFixture,
  stopFavouriteFixture,
  workFavouriteFixture,
} from '../../../../dev/fixtures/favourites';
import { advanceTime, privateApiMock } from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import type { Favourite } from '../types';
import { openFavourites } from './favouritesDriver';

async function openEditor(
  favourites: Favourite[] = [homeFavouriteFixture, workFavouriteFixture],
) {
  const app = await openFavourites(favourites);

  await pressControl('Edit');
  return app;
}

function getRow(label: string) {
  return screen.getByRole('button', { name: `Rename ${label}` });
}

async function performAction(label: string, actionName: string) {
  fireEvent(getRow(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(1);
}

async function enterName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await advanceTime(1);
}

describe('reordering', () => {
  it.each([
    ['Home', 'moveDown'],
    ['Work', 'moveUp'],
  ])('moves %s with the %s action', async (label, actionName) => {
    const { listStoredFavourites } = await openEditor();

    await performAction(label, actionName);

    expect(listStoredFavourites()).toMatchObject([
      { id: 'work' },
      { id: 'home' },
    ]);
  });

  it('announces the new position', async () => {
    await openEditor();

    await performAction('Home', 'moveDown');

    expect(listDeviceEvents('announcement')).toContain('Home, position 2 of 2');
  });

  it('offers only moveUp on a row that has become the last', async () => {
    await openEditor();

    await performAction('Home', 'moveDown');

    expect(getRow('Home')).toHaveProp('accessibilityActions', [
      { name: 'moveUp', label: 'Move up' },
    ]);
  });
});

describe('renaming', () => {
  it('sends the trimmed label, and no icon for a stop', async () => {
    await openEditor([stopFavouriteFixture]);
    await pressControl('Rename Thermes');

    await enterName('  School ');
    await pressControl('Save');

    expect(privateApiMock.history.patch).toMatchObject([
      { url: '/favourites/stop', data: '{"label":"School"}' },
    ]);
  });

  it('rejects a blank label', async () => {
    await openEditor();
    await pressControl('Rename Home');

    await enterName('  ');
    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('changes a default label with the icon', async () => {
    const { listStoredFavourites } = await openEditor([homeFavouriteFixture]);
    await pressControl('Rename Home');

    await pressControl('Work', 'radio');
    await pressControl('Save');

    expect(listStoredFavourites()).toMatchObject([
      { label: 'Work', icon: 'work' },
    ]);
  });

  it('keeps a typed label when the icon changes', async () => {
    const { listStoredFavourites } = await openEditor([homeFavouriteFixture]);
    await pressControl('Rename Home');

    await enterName('Studio');
    await pressControl('Work', 'radio');
    await pressControl('Save');

    expect(listStoredFavourites()).toMatchObject([
      { label: 'Studio', icon: 'work' },
    ]);
  });
});

describe('deleting', () => {
  it('deletes without a confirmation', async () => {
    const { listStoredFavourites } = await openEditor();

    await pressControl('Delete Home');

    expect(listStoredFavourites()).toMatchObject([{ id: 'work' }]);
  });

  it('restores the favourite at its index on Undo', async () => {
    const { listStoredFavourites } = await openEditor();
    await pressControl('Delete Home');

    await pressControl('Undo');

    expect(listStoredFavourites()).toMatchObject([
      { id: 'home' },
      { id: 'work' },
    ]);
  });
});
