import type { Feature, FeatureCollection, Position } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';
import type { MapCircle, MapPolyline } from '../../../src/services';

export const OVERLAY_SOURCE_ID = 'overlay';

const METERS_PER_DEGREE = 111_320;
const CIRCLE_SEGMENT_COUNT = 96;

export function buildOverlayData(
  polylines: MapPolyline[],
  circle: MapCircle | undefined,
): FeatureCollection {
  const features = polylines.map(buildPolylineFeature);

  return {
    type: 'FeatureCollection',
    features: circle ? [buildCircleFeature(circle), ...features] : features,
  };
}

export function buildOverlayLayers(circleColor: string): LayerSpecification[] {
  const source = OVERLAY_SOURCE_ID;

  return [
    {
      id: 'circleFill',
      type: 'fill',
      source,
      filter: ['==', ['get', 'kind'], 'circle'],
      paint: { 'fill-color': circleColor, 'fill-opacity': 0.07 },
    },
    {
      id: 'circleOutline',
      type: 'line',
      source,
      filter: ['==', ['get', 'kind'], 'circle'],
      paint: {
        'line-color': circleColor,
        'line-opacity': 0.5,
        'line-dasharray': [4, 4],
      },
    },
    {
      id: 'solidPolyline',
      type: 'line',
      source,
      filter: ['==', ['get', 'kind'], 'solid'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    },
    {
      id: 'dottedPolyline',
      type: 'line',
      source,
      filter: ['==', ['get', 'kind'], 'dotted'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': ['get', 'color'],
        'line-width': ['get', 'width'],
        'line-dasharray': [0, 2],
      },
    },
  ];
}

function buildPolylineFeature({
  coordinates,
  color,
  width,
  isDotted,
}: MapPolyline): Feature {
  return {
    type: 'Feature',
    properties: { kind: isDotted ? 'dotted' : 'solid', color, width },
    geometry: {
      type: 'LineString',
      coordinates: coordinates.map(({ lat, lon }) => [lon, lat]),
    },
  };
}

function buildCircleFeature({ center, radiusMeters }: MapCircle): Feature {
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);

  const ring = Array.from(
    { length: CIRCLE_SEGMENT_COUNT + 1 },
    (_, index): Position => {
      const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
      return [
        center.lon + lonRadius * Math.cos(angle),
        center.lat + latRadius * Math.sin(angle),
      ];
    },
  );

  return {
    type: 'Feature',
    properties: { kind: 'circle' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}
