import type { MultiPolygon } from 'geojson';

export interface Municipality {
  name: string;
  geometry: MultiPolygon;
}

export interface Bounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}
