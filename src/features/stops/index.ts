export { LiveStopCard } from './components/LiveStopCard';
export { NextDepartures } from './components/NextDepartures';
export { StaleDataBanner } from './components/StaleDataBanner';
export { StopCard } from './components/StopCard';
export { StopSubtitle } from './components/StopSubtitle';
export {
  useDepartureBoard,
  type DepartureBoardQuery,
} from './hooks/useDepartureBoard';
export { useScheduleIndex } from './offline/scheduleIndex';
export { useStopSchedules } from './offline/stopSchedules';
export { syncSchedules } from './offline/syncSchedules';
export { useRecentStop, useScheduleSync } from './offline/useScheduleSync';
export { useStopDirectory } from './offline/useStopDirectory';
export { StopTimetableScreen } from './screens/StopTimetableScreen';
export { buildDepartureSpeech } from './utils/boardLabels';
export {
  createUnknownBoard,
  type DepartureBoard,
} from './utils/departureBoard';
export {
  DEPARTURE_POLL_INTERVAL_MS,
  getDepartureTiming,
  type DepartureTiming,
} from './utils/departureRules';
export { formatLineName } from './utils/lineNames';
export { buildStopLabel } from './utils/stopLabels';
export {
  createNearbyBoard,
  readStoredBoard,
  type NearbyStopList,
} from './utils/storedBoards';
