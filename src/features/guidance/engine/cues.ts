import { MINUTE_MS } from '../../../constants/time';
import type { LegForecast } from './forecast';
import {
  getPlannedTimeMs,
  hasFixedStart,
  isBoardingLeg,
  isContinuationLeg,
  isLineLeg,
  locateRouteMeters,
  toRouteMeters,
  type Route,
  type RouteLeg,
} from './route';
import {
  findNextStopIndex,
  getDepartedMeters,
  listServedStops,
} from './servedStops';
import { findForecast, type Situation } from './situation';
import type { Cue, CueContent, FutureCue, GuidanceStatus } from './types';

const BOARD_NOTICE_MS = MINUTE_MS;
const TURN_NOTICE_METERS = { walk: 30, bike: 70 };
const LEG_END_NOTICE_METERS = { bike: 150, other: 400 };

/** By the number of stops that remain. */
const ALIGHTING_CUES = [
  { type: 'getOffSoon', stopCount: 2 },
  { type: 'getOff', stopCount: 1 },
] as const;

function identifyCue(route: Route, content: CueContent): Cue {
  const { key, leg } = route[content.legIndex];
  const idParts = [
    content.type,
    key,
    ...(content.type === 'turn' ? [content.stepIndex] : []),
    ...(content.type === 'problem' ? [content.problemType] : []),
    ...(content.type === 'platformChange' ? [leg.from.stopId] : []),
  ];

  return { ...content, id: idParts.join(':') };
}

function listLegCues(
  situation: Situation,
  { phase, legIndex, source, nextBoarding }: GuidanceStatus,
  nowMs: number,
): CueContent[] {
  const { route, routeLeg, marginMeters } = situation;
  const startCue: CueContent = {
    type: legIndex === 0 ? 'leave' : 'legStart',
    legIndex,
  };

  switch (phase.type) {
    case 'beforeDeparture':
      return [];
    case 'arrived':
      return [{ type: 'arrive', legIndex: route.length - 1 }];
    case 'street': {
      const noticeMeters =
        TURN_NOTICE_METERS[routeLeg.leg.mode === 'walk' ? 'walk' : 'bike'];
      // A predicted position is too rough to turn by.
      return phase.nextTurn &&
        source === 'position' &&
        phase.nextTurn.distanceMeters <= noticeMeters
        ? [startCue, { type: 'turn', legIndex, ...phase.nextTurn }]
        : [startCue];
    }
    case 'waiting': {
      const waitMs = (nextBoarding?.departAtMs ?? Infinity) - nowMs;
      const isDue =
        hasFixedStart(routeLeg.leg) && waitMs >= 0 && waitMs <= BOARD_NOTICE_MS;
      return [
        { type: 'legStart', legIndex },
        ...(isDue ? [{ type: 'board', legIndex } as const] : []),
      ];
    }
    case 'onBoard': {
      if (!isLineLeg(routeLeg.leg)) {
        return [];
      }
      const stops = listServedStops(route, routeLeg);
      const nextIndex = findNextStopIndex(
        stops,
        toRouteMeters(situation),
        marginMeters,
      );
      const cues: CueContent[] = ALIGHTING_CUES.filter(
        ({ stopCount }) =>
          nextIndex > 0 && nextIndex === stops.length - stopCount,
      ).map(({ type }) => ({
        type,
        legIndex: phase.alightingLegIndex,
      }));
      const isOnLastHop =
        phase.nextStopIndex === routeLeg.stopOffsets.length - 2;

      return isOnLastHop && phase.alightingLegIndex > legIndex
        ? [{ type: 'stayAboard', legIndex: legIndex + 1 }, ...cues]
        : cues;
    }
  }
}

function isNearLegEnd(
  { routeLeg: { leg }, isUnderway, isArrived }: Situation,
  remainingMeters: number,
): boolean {
  const noticeMeters =
    LEG_END_NOTICE_METERS[leg.mode === 'bike' ? 'bike' : 'other'];
  return (
    leg.mode !== 'walk' &&
    !isLineLeg(leg) &&
    isUnderway &&
    !isArrived &&
    remainingMeters <= noticeMeters
  );
}

/** What holds now, whether or not it was emitted before. A cue whose moment has passed is not listed. */
export function listCurrentCues(
  situation: Situation,
  status: GuidanceStatus,
  nowMs: number,
): Cue[] {
  const { route } = situation;
  const { problem, nextBoarding, legIndex, legRemainingMeters } = status;
  const isOffRoute =
    problem?.type === 'offRoute' || problem?.type === 'stopPassed';
  const isBlocked = problem?.legIndex === legIndex && !situation.isUnderway;
  const contents =
    isOffRoute || isBlocked ? [] : listLegCues(situation, status, nowMs);

  if (!isOffRoute && isNearLegEnd(situation, legRemainingMeters)) {
    contents.push({ type: 'legEnd', legIndex });
  }
  if (nextBoarding && route[nextBoarding.legIndex].leg.from.isPlatformChanged) {
    contents.push({ type: 'platformChange', legIndex: nextBoarding.legIndex });
  }
  if (problem) {
    contents.push({
      type: 'problem',
      problemType: problem.type,
      legIndex: problem.legIndex,
    });
  }
  return contents.map(content => identifyCue(route, content));
}

function predictAlightingCues(
  situation: Situation,
  routeLeg: RouteLeg,
): (CueContent & { timeMs: number })[] {
  const stops = listServedStops(situation.route, routeLeg);

  return ALIGHTING_CUES.filter(
    ({ stopCount }) => stopCount < stops.length,
  ).flatMap(({ type, stopCount }) => {
    const meters = getDepartedMeters(
      stops,
      stops.length - 1 - stopCount,
      Infinity,
    );
    const location = locateRouteMeters(situation.route, meters);
    const forecast = findForecast(situation, location.routeLeg.index);

    return forecast
      ? [
          {
            type,
            legIndex: routeLeg.index,
            timeMs: getPlannedTimeMs(location) + forecast.shiftMs,
          },
        ]
      : [];
  });
}

function predictLegCues(
  situation: Situation,
  { routeLeg }: LegForecast,
): (CueContent & { timeMs: number })[] {
  const { leg, index: legIndex, startMs } = routeLeg;
  const nextLeg = situation.route[legIndex + 1]?.leg;
  const cues =
    isLineLeg(leg) && !(nextLeg && isContinuationLeg(nextLeg))
      ? predictAlightingCues(situation, routeLeg)
      : [];

  if (hasFixedStart(leg)) {
    cues.unshift({
      type: 'board',
      legIndex,
      timeMs: startMs - BOARD_NOTICE_MS,
    });
  } else if (legIndex === 0 && !isBoardingLeg(leg)) {
    cues.unshift({ type: 'leave', legIndex, timeMs: startMs });
  }
  return cues;
}

/** The `leave`, `board`, `getOffSoon` and `getOff` cues after `nowMs`, up to the first problem. */
export function predictCues(situation: Situation, nowMs: number): FutureCue[] {
  return situation.forecasts
    .filter(({ problemType }) => problemType === null)
    .flatMap(forecast => predictLegCues(situation, forecast))
    .filter(({ timeMs }) => timeMs > nowMs)
    .map(({ timeMs, ...content }) => ({
      ...identifyCue(situation.route, content),
      timeMs,
    }));
}
