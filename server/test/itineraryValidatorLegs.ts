import assert from 'node:assert/strict';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import {
  getServiceDayStart,
  isServiceActive,
  parseServiceDay,
} from '../src/model/serviceDay.js';

export function parseSeconds(instant: string | Date) {
  return Math.floor(new Date(instant).getTime() / 1000);
}

function assertBookable(leg, rule, { nowSeconds }) {
  const pickupSeconds = parseSeconds(leg.startAt);

  assert.equal(
    leg.mode,
    'ondemand',
    'a leg that must be booked is not labelled on-demand',
  );
  assert.ok(
    pickupSeconds - (rule?.minNoticeSeconds ?? 0) >= nowSeconds,
    'the notice period is not respected',
  );
  assert.ok(
    parseSeconds(leg.booking.deadlineAt ?? leg.startAt) >= nowSeconds,
    'the booking deadline has passed',
  );
}

function isAtLocation(end, location) {
  return location.kind === 'zone'
    ? booleanPointInPolygon([end.lon, end.lat], location.geometry)
    : location.stops.some(stop => stop.id === end.stopId);
}

function assertValidFlexLeg(leg, trip, context) {
  const serviceDay = parseServiceDay(leg.trip.serviceDate);
  assert.ok(
    isServiceActive(trip.service, serviceDay),
    'the trip does not run that day',
  );

  function isServedBy(row, end, instant) {
    const offsetSeconds =
      parseSeconds(instant) - getServiceDayStart(serviceDay, trip.timeZone);
    return (
      isAtLocation(end, row.location) &&
      offsetSeconds >= row.windowStartSeconds &&
      offsetSeconds <= row.windowEndSeconds
    );
  }

  const pickup = trip.stopTimes.find(
    row => row.canPickUp && isServedBy(row, leg.from, leg.startAt),
  );
  const dropOff = trip.stopTimes.findLast(
    row => row.canDropOff && isServedBy(row, leg.to, leg.endAt),
  );
  assert.ok(
    pickup?.stopSequence < dropOff?.stopSequence,
    'the leg is outside its locations or windows',
  );
  assertBookable(leg, pickup.pickupRule, context);
}

function listScheduledCalls(timetable, schedule, trip, serviceDay) {
  const pattern = schedule.patterns[trip.patternIndex];
  const { timeZone } =
    timetable.feeds[timetable.routes[pattern.routeIndex].feedIndex];
  const startSeconds =
    getServiceDayStart(serviceDay, timeZone) + trip.startSeconds;

  return pattern.stops.map((call, position) => ({
    ...call,
    stopId: timetable.stops[call.stopIndex].id,
    arrivalSeconds:
      startSeconds + schedule.arrivalOffsets[trip.timingIndex + position],
    departureSeconds:
      startSeconds + schedule.departureOffsets[trip.timingIndex + position],
  }));
}

/** A leg end that is marked as changed must be another platform of the call's station. */
function isAtCall({ stops, stopIndexById }, end, call) {
  if (!end.isPlatformChanged) {
    return end.stopId === call.stopId;
  }

  const { stationId } = stops[stopIndexById.get(end.stopId)];
  return (
    end.stopId !== call.stopId &&
    stationId !== null &&
    stationId === stops[call.stopIndex].stationId
  );
}

function assertValidTimetabledLeg(leg, context) {
  const { timetable } = context.dataset;
  const serviceDay = parseServiceDay(leg.trip.serviceDate);
  const added = context.overlay?.added;
  const addedTrip = added?.trips.find(
    ({ id, serviceIndex }) =>
      id === leg.trip.id &&
      isServiceActive(added.services[serviceIndex], serviceDay),
  );
  const schedule = addedTrip ? added : timetable;
  const trip =
    addedTrip ?? timetable.trips[timetable.tripIndexById.get(leg.trip.id)];
  assert.ok(
    isServiceActive(schedule.services[trip.serviceIndex], serviceDay),
    'the trip does not run that day',
  );

  const calls = listScheduledCalls(timetable, schedule, trip, serviceDay);
  const getShiftSeconds = call =>
    parseSeconds(leg.trip.scheduledStartAt) - call.departureSeconds;
  const minShiftSeconds = trip.headway?.seconds ?? 0;
  const maxShiftSeconds = minShiftSeconds + (trip.headway?.periodSeconds ?? 0);
  const boardPosition = calls.findIndex(
    call =>
      isAtCall(timetable, leg.from, call) &&
      getShiftSeconds(call) >= minShiftSeconds &&
      getShiftSeconds(call) <= maxShiftSeconds,
  );
  const boarding = calls[boardPosition];
  const alighting =
    calls[boardPosition + leg.trip.intermediateStops.length + 1];

  assert.ok(
    boarding?.canBoard,
    'the trip cannot be boarded at that stop and time',
  );
  assert.ok(
    alighting?.canAlight && isAtCall(timetable, leg.to, alighting),
    'the trip cannot be left at that stop',
  );
  assert.equal(
    parseSeconds(leg.trip.scheduledEndAt),
    alighting.arrivalSeconds + getShiftSeconds(boarding),
    'the arrival differs from the timetable',
  );
  if (boarding.isOnDemand) {
    const rules = context.dataset.flexFeeds.find(feed =>
      leg.trip.id.startsWith(`${feed.id}:`),
    )?.bookingRules;
    assertBookable(leg, rules?.get(boarding.bookingRuleId), context);
  }
}

export function assertValidLineLeg(leg, context) {
  const { trip } = leg;
  assert.equal(trip.cancelled, false, 'a cancelled trip is used');
  if (!trip.realtime) {
    assert.deepEqual(
      [leg.startAt, leg.endAt],
      [trip.scheduledStartAt, trip.scheduledEndAt],
      'a scheduled leg is shifted',
    );
  }

  const isTimetabled = trip.headsign !== '';
  if (isTimetabled) {
    assertValidTimetabledLeg(leg, context);
  } else {
    const flexTrips = context.dataset.flexFeeds.flatMap(feed => feed.trips);
    assertValidFlexLeg(
      leg,
      flexTrips.find(({ id }) => id === trip.id),
      context,
    );
  }
}
