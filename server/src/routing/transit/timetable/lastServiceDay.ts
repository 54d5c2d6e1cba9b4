import {
  isServiceActive,
  type GtfsService,
} from '../../../model/serviceDay.js';

function findLastCalendarDay(service: GtfsService): number {
  if (service.weekdays.includes(true)) {
    for (let day = service.endDay; day >= service.startDay; day--) {
      if (isServiceActive(service, day)) {
        return day;
      }
    }
  }
  return -Infinity;
}

/** Null if none of `services` ever runs. */
export function findLastServiceDay(
  services: Iterable<GtfsService>,
): number | null {
  let lastDay = -Infinity;

  for (const service of services) {
    const addedDays = [...service.exceptions.keys()].filter(day =>
      isServiceActive(service, day),
    );
    lastDay = Math.max(lastDay, findLastCalendarDay(service), ...addedDays);
  }

  return lastDay === -Infinity ? null : lastDay;
}
