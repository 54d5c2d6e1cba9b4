import { encode } from '@googlemaps/polyline-codec';
import { buildBusItinerary } from '../../../../dev/fixtures/itineraries';
import { renderHookWithProviders } from '../../../../dev/testing';
import { useTheme } from '../../../theme';
import { offsetCoordinate } from '../../../utils/geometry';
import { buildLabelMarkers } from '../components/detail/itineraryLabels';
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
  const markers = buildLabelMarkers(buildBusItinerary().legs, 14, 1);

  expect(markers.map(({ content }) => content.props.label)).toEqual([
    'Thermes',
    'Technolac',
  ]);
});

describe('the label of a transfer', () => {
  /** At this latitude a point is 13 m at zoom 13, and 53 m at zoom 11. */
  function buildSouthboundLeg(fromName, toName, startMeters, endMeters) {
    const [from, to] = [startMeters, endMeters].map(meters =>
      offsetCoordinate({ lat: 45.69, lon: 5.91 }, -meters, 0),
    );
    const geometry = encode([from, to].map(({ lat, lon }) => [lat, lon]));

    return {
      ...buildBusItinerary().legs[1],
      fromName,
      toName,
      from,
      to,
      geometry,
    };
  }

  function findTransferSide(secondLegMeters, zoom) {
    const legs = [
      buildSouthboundLeg('Thermes', 'Marlioz', 0, 2400),
      buildSouthboundLeg('Marlioz', 'Technolac', 2400, 2400 + secondLegMeters),
    ];

    return buildLabelMarkers(legs, zoom, 1).find(
      ({ content }) => content.props.label === 'Marlioz',
    )?.content.props.side;
  }

  it('points away from the next leg when that side is free', () => {
    expect(findTransferSide(8000, 13)).toBe('above');
  });

  it("changes side when it would cover the previous leg's badge", () => {
    expect(findTransferSide(8000, 11)).toBe('below');
  });

  it('is omitted between two badges', () => {
    expect(findTransferSide(2400, 11)).toBeUndefined();
  });
});
