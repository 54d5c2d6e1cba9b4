import { focusManager, onlineManager } from '@tanstack/react-query';
import { HOUR_MS, SECOND_MS } from '../../../constants/time';
import type { PositionFix, Services } from '../../../services';
import { getCurrentTimeMs } from '../../../store/clock';
import {
  clearGuidedTrip,
  useGuidedTripStore,
  type GuidedTrip,
} from '../../../store/guidedTrip';
import { joinDetails } from '../../../utils/textJoin';
import { listNamedLegs, VISIBLE } from '../../planner';
import {
  advanceGuidance,
  getGuidanceStatus,
  listFutureCues,
  markCuesEmitted,
  type GuidanceProgress,
} from '../engine';
import {
  useSnapshotStore,
  useStoredGuidanceStore,
} from '../store/guidanceStore';
import type { GuidanceSnapshot } from '../types';
import { describeInstruction } from '../utils/instructionText';
import { describeArrival } from '../utils/statusText';
import {
  createCheckpoint,
  createCheckpointWriter,
  getTripKey,
} from './checkpoint';
import { deliverCues, GUIDANCE_URL } from './cueDelivery';
import {
  cancelFallbacks,
  listDisplayedCueIds,
  syncFallbacks,
} from './fallbackNotifications';
import { createItineraryRefresher } from './itineraryRefresh';
import { createPositionWatch } from './positionWatch';

const TICK_INTERVAL_MS = SECOND_MS;
/** Earlier than this before the departure, the position is not worth the battery. */
const WATCH_LEAD_MS = HOUR_MS;

/** Resolves once an update that was under way has finished. */
export type StopSession = () => Promise<void>;

/** Feeds the engine with the guided trip, the fixes and the time, and acts on its output. */
export function startSession(services: Services): StopSession {
  const { location, notifications } = services;
  const watch = createPositionWatch(location, handleFix);
  const refresher = createItineraryRefresher();
  const writeCheckpoint = createCheckpointWriter();
  let { checkpoint } = useStoredGuidanceStore.getState();
  let ongoingText: string | null = null;
  let lastUpdate = Promise.resolve();
  let hasFixSinceTick = false;
  let isStopped = false;

  function handleFix(fix: PositionFix): void {
    hasFixSinceTick = true;
    enqueueUpdate(fix);
  }

  /** A fix also brings the time, so a tick is needed only without one. */
  function handleTick(): void {
    if (!hasFixSinceTick) {
      enqueueUpdate();
    }
    hasFixSinceTick = false;
  }

  /** Updates run one after another, so that no two of them see the same cue as due. */
  function enqueueUpdate(fix: PositionFix | null = null): void {
    const runUpdate = (): Promise<void> => applyUpdate(fix);
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
  }

  async function applyUpdate(fix: PositionFix | null): Promise<void> {
    const { trip } = useGuidedTripStore.getState();
    const nowMs = getCurrentTimeMs();

    if (isStopped || !trip) {
      return;
    }

    const { itinerary } = trip;
    if (checkpoint?.tripKey !== getTripKey(trip)) {
      checkpoint = createCheckpoint(trip, checkpoint);
      refresher.expire();
      await cancelFallbacks(notifications);
    }

    const displayedIds = await listDisplayedCueIds(
      notifications,
      checkpoint.scheduledTimesMs,
      nowMs,
    );
    const { progress, cues } = advanceGuidance(
      itinerary,
      markCuesEmitted(checkpoint.progress, displayedIds),
      fix,
      nowMs,
    );
    const snapshot = buildSnapshot(trip, progress, nowMs);
    const scheduledTimesMs = await syncFallbacks(
      notifications,
      checkpoint.scheduledTimesMs,
      listFutureCues(itinerary, progress, nowMs),
      snapshot,
    );

    if (isStopped) {
      return;
    }

    checkpoint = { ...checkpoint, progress, scheduledTimesMs };
    writeCheckpoint(checkpoint, nowMs);
    useSnapshotStore.setState({ snapshot });

    if (cues.length > 0) {
      deliverCues(services, cues, snapshot);
    }
    if (snapshot.status.isEnded) {
      clearGuidedTrip();
    } else {
      refresher.refreshIfDue(trip, nowMs);
      keepWatching(snapshot);
    }
  }

  function buildSnapshot(
    trip: GuidedTrip,
    progress: GuidanceProgress,
    nowMs: number,
  ): GuidanceSnapshot {
    const status = getGuidanceStatus(trip.itinerary, progress, nowMs);

    return {
      trip,
      legs: listNamedLegs(trip.itinerary, trip.search),
      status,
      position: watch.getPosition(nowMs),
      isPositionMissing:
        status.source === 'schedule' && watch.isFixExpected(nowMs),
      refreshError: refresher.getError(),
      nowMs,
    };
  }

  /** The systems let a watch and its foreground service start only in the foreground. */
  function keepWatching(snapshot: GuidanceSnapshot): void {
    const { trip, nowMs } = snapshot;
    const isDue = Date.parse(trip.itinerary.departAt) - nowMs <= WATCH_LEAD_MS;

    if (!watch.isActive() && isDue && focusManager.isFocused()) {
      watch.startWatch(nowMs);
    }
    if (watch.isActive()) {
      showOngoing(snapshot);
    }
  }

  function showOngoing(snapshot: GuidanceSnapshot): void {
    const { title, detail } = describeInstruction(snapshot, VISIBLE);
    const body = joinDetails([detail, describeArrival(snapshot)]);

    if (title + body !== ongoingText) {
      ongoingText = title + body;
      notifications.showOngoing({ title, body, url: GUIDANCE_URL });
    }
  }

  /** The user may be back from granting the permission or switching location on. */
  function handleFocusChange(isFocused: boolean): void {
    if (isFocused && !watch.getPosition(getCurrentTimeMs())) {
      watch.stopWatch();
      ongoingText = null;
    }
    enqueueUpdate();
  }

  const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
  const subscriptions = [
    useGuidedTripStore.subscribe(() => enqueueUpdate()),
    focusManager.subscribe(handleFocusChange),
    onlineManager.subscribe(refresher.expire),
  ];
  enqueueUpdate();

  return () => {
    isStopped = true;
    clearInterval(intervalId);
    subscriptions.forEach(unsubscribe => unsubscribe());
    watch.stopWatch();
    notifications.hideOngoing();
    return lastUpdate;
  };
}
