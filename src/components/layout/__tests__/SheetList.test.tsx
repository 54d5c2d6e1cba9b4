import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { DEFAULT_POSITION, updateFakeDevice } from '../../../../dev/fakes';
import { renderWithProviders } from '../../../../dev/testing';
import { Text } from '../../ui';
import { MapScreen } from '../MapScreen';
import { SheetList } from '../SheetScrollables';

const onRefresh = jest.fn().mockResolvedValue(undefined);

async function renderList() {
  renderWithProviders(
    <MapScreen map={{ coordinates: [DEFAULT_POSITION] }}>
      <SheetList
        data={['Thermes']}
        renderItem={({ item }) => <Text>{item}</Text>}
        onRefresh={onRefresh}
      />
    </MapScreen>,
  );
  await screen.findByText('Thermes');
}

it('refreshes on a pull when it is a page', async () => {
  updateFakeDevice({ isScreenReaderEnabled: true });
  await renderList();

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

it('has no pull to refresh in a sheet', async () => {
  await renderList();

  expect(screen.UNSAFE_queryByType(RefreshControl)).toBeNull();
});
