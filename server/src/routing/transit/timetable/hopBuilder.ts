import { getOrCreate } from '../../../utils/collections.js';
import type { Coordinate } from '../../../geometry/coordinate.js';
import { Interner } from '../../../utils/interner.js';
import { encodePolyline } from '../../../geometry/polyline.js';
import { cutShape } from './cutShape.js';

export type HopDrawer = (
  from: Coordinate,
  to: Coordinate,
) => Coordinate[] | null;

/** Collects the paths between consecutive stops. Shapes and stops are keyed by identity. */
export class HopBuilder {
  readonly polylines = new Interner<string>();
  private readonly shapePolylines = new Interner<string>();
  private readonly keyByShape = new Map<Coordinate[], number>();
  private readonly drawnHops = new Map<
    Coordinate,
    Map<Coordinate, number | null>
  >();

  constructor(private readonly drawHop: HopDrawer) {}

  /** Equal for equal shapes: some feeds repeat a shape under a new id for every trip. */
  getShapeKey(shape: Coordinate[]): number {
    return getOrCreate(this.keyByShape, shape, () =>
      this.shapePolylines.getIndex(encodePolyline(shape)),
    );
  }

  /** The index in `polylines` of the path from each stop to the next, or null. */
  addHops(
    stops: Coordinate[],
    shape: Coordinate[],
    isOnStreets: boolean,
  ): (number | null)[] {
    const paths = shape.length >= 2 ? cutShape(shape, stops) : [];

    return stops.slice(1).map((to, index) => {
      const path = paths[index];
      if (path) {
        return this.addPath(path);
      }
      return isOnStreets ? this.addDrawnHop(stops[index], to) : null;
    });
  }

  private addDrawnHop(from: Coordinate, to: Coordinate): number | null {
    const hopsFromStop = getOrCreate(this.drawnHops, from, () => new Map());
    return getOrCreate(hopsFromStop, to, () => {
      const path = this.drawHop(from, to);
      return path && this.addPath(path);
    });
  }

  private addPath(path: Coordinate[]): number {
    return this.polylines.getIndex(encodePolyline(path));
  }
}
