import { buildBusItinerary } from '../../../../dev/fixtures/itineraries';
import { renderHookWithProviders } from '../../../../dev/testing';
import { useTheme } from '../../../theme';
import { buildItineraryMap } from '../components/detail/itineraryMap';

function buildBusMap() {
  const theme = renderHookWithProviders(useTheme).result.current;

  return buildItineraryMap(buildBusItinerary().legs, theme);
}

it('draws both walks above the line', () => {
  const legPolylines = buildBusMap().polylines.filter(({ id }) =>
    id.startsWith('leg'),
  );

  expect(legPolylines.map(({ isDotted }) => isDotted)).toEqual([
    false,
    true,
    true,
  ]);
});

it('labels the boarding and alighting stops', () => {
  const labels = buildBusMap().markers.flatMap(
    ({ content }) => content.props.label ?? [],
  );

  expect(labels).toEqual(['Thermes', 'Technolac']);
});
