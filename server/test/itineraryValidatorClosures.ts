// Reads each alert's selectors as published, not the scopes and closures derived from them.
import assert from 'node:assert/strict';
import { parseSeconds } from './itineraryValidatorLegs.js';

/** Selectors that name more than a route and a stop are not checked. */
function listCheckedSelectors(alert) {
  const [feedId] = alert.id.split(':');
  const scopeId = id => id && `${feedId}:${id}`;

  return alert.selectors
    .filter(({ routeId, stopId, ...otherFields }) =>
      Object.values(otherFields).every(value => value === null),
    )
    .map(({ routeId, stopId }) => ({
      lineId: scopeId(routeId),
      stopId: scopeId(stopId),
    }));
}

function isDuringAlert(alert, instant) {
  return alert.impactPeriods.some(
    ({ startSeconds, endSeconds }) =>
      startSeconds <= parseSeconds(instant) &&
      parseSeconds(instant) < endSeconds,
  );
}

function isAtStop({ stops, stopIndexById }, end, stopId) {
  const stationId = stops[stopIndexById.get(end.stopId)]?.stationId;
  return [end.stopId, stationId].includes(stopId);
}

/** Where and when the user gets on or off a line's vehicle. */
function listLegEnds(legs) {
  return legs.flatMap((leg, legIndex) =>
    [
      {
        leg,
        end: leg.from,
        instant: leg.startAt,
        staysAboard: leg.trip?.staysAboard,
      },
      {
        leg,
        end: leg.to,
        instant: leg.endAt,
        staysAboard: legs[legIndex + 1]?.trip?.staysAboard,
      },
    ].filter(({ staysAboard }) => leg.trip && !staysAboard),
  );
}

export function assertNoClosureUsed({ legs }, { dataset, alerts = [] }) {
  for (const alert of alerts.filter(({ effect }) => effect === 'noService')) {
    const legEnds = listLegEnds(legs).filter(({ instant }) =>
      isDuringAlert(alert, instant),
    );

    for (const { lineId, stopId } of listCheckedSelectors(alert)) {
      for (const { leg, end } of legEnds.filter(
        ({ leg }) => (lineId ?? leg.lineId) === leg.lineId,
      )) {
        if (stopId) {
          assert.ok(
            !isAtStop(dataset.timetable, end, stopId),
            'a closed stop is used',
          );
        } else {
          assert.ok(leg.trip.realtime, 'a suspended line is used');
        }
      }
    }
  }
}
