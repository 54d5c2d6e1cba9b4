import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { fonts } from '../../../src/theme';
import type { MapColors } from '../../../src/theme/mapColors';

export const BASE_SOURCE_ID = 'base';

const DETAIL_MIN_ZOOM = 12.5;

/** Layers for the GeoJSON of the dev control API's GET /map. */
export function buildBaseLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': colors.land },
    },
    buildAreaLayer('wood', colors.wood),
    buildAreaLayer('park', colors.park),
    buildAreaLayer('sand', colors.sand),
    buildAreaLayer('water', colors.water),
    {
      ...buildAreaLayer('building', colors.building),
      minzoom: DETAIL_MIN_ZOOM,
    },
    buildLineLayer('river', colors.water, 4),
    buildLineLayer('pier', colors.land, 2),
    buildLineLayer('railway', colors.railway, 2),
    { ...buildLineLayer('path', colors.street, 1.2), minzoom: DETAIL_MIN_ZOOM },
    {
      ...buildLineLayer('steps', colors.street, 1.2),
      minzoom: DETAIL_MIN_ZOOM,
    },
    buildLineLayer('minor', colors.street, 4),
    buildLineLayer('medium', colors.street, 6),
    buildLineLayer('major', colors.street, 9),
    buildStreetNameLayer(colors),
    buildPlaceNameLayer(colors),
  ];
}

/** Matches the features whose `kind` is `name`, and the streets whose `class` is. */
function buildFilter(name: string): ExpressionSpecification {
  return [
    '==',
    ['match', ['get', 'kind'], 'street', ['get', 'class'], ['get', 'kind']],
    name,
  ];
}

function buildAreaLayer(name: string, color: string): LayerSpecification {
  return {
    id: name,
    type: 'fill',
    source: BASE_SOURCE_ID,
    filter: buildFilter(name),
    paint: { 'fill-color': color },
  };
}

function buildLineLayer(
  name: string,
  color: string,
  widthAtZoom15: number,
): LayerSpecification {
  return {
    id: name,
    type: 'line',
    source: BASE_SOURCE_ID,
    filter: buildFilter(name),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        9,
        widthAtZoom15 / 8,
        15,
        widthAtZoom15,
        19,
        widthAtZoom15 * 6,
      ],
    },
  };
}

function buildStreetNameLayer(colors: MapColors): LayerSpecification {
  return {
    id: 'streetName',
    type: 'symbol',
    source: BASE_SOURCE_ID,
    minzoom: 14.5,
    filter: ['==', ['get', 'kind'], 'street'],
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 10,
    },
    paint: {
      'text-color': colors.label,
      'text-halo-color': colors.street,
      'text-halo-width': 1,
    },
  };
}

function buildPlaceNameLayer(colors: MapColors): LayerSpecification {
  return {
    id: 'placeName',
    type: 'symbol',
    source: BASE_SOURCE_ID,
    filter: [
      'all',
      ['==', ['get', 'kind'], 'label'],
      [
        '>=',
        ['zoom'],
        [
          'match',
          ['get', 'class'],
          ['park', 'landmark'],
          14,
          'district',
          13,
          0,
        ],
      ],
    ],
    layout: {
      'symbol-sort-key': ['match', ['get', 'class'], 'town', 0, 1],
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-size': ['match', ['get', 'class'], 'town', 13, 11],
      'text-padding': 8,
    },
    paint: {
      'text-color': colors.label,
      'text-halo-color': colors.land,
      'text-halo-width': 1,
    },
  };
}
