import {
  createDatedService,
  isServiceActive,
  listServiceDays,
  type GtfsService,
} from '../../../model/serviceDay.js';
import { getOrCreate } from '../../../utils/collections.js';

/** Compares services by their days. Results are cached, because many trips share few services. */
export class ServiceOverlap {
  private readonly differences = new Map<
    GtfsService,
    Map<GtfsService, GtfsService>
  >();

  /** The days of `service` on which `other` does not run; `service` itself if they share none. */
  subtractDays(service: GtfsService, other: GtfsService): GtfsService {
    const differences = getOrCreate(
      this.differences,
      service,
      () => new Map<GtfsService, GtfsService>(),
    );

    return getOrCreate(differences, other, () => {
      const days = listServiceDays(service);
      const remainingDays = days.filter(day => !isServiceActive(other, day));
      return remainingDays.length === days.length
        ? service
        : createDatedService(remainingDays);
    });
  }

  hasCommonDay(service: GtfsService, other: GtfsService): boolean {
    return this.subtractDays(service, other) !== service;
  }
}
