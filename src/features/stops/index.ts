export { LiveStopCard } from './components/LiveStopCard';
export { NextDepartures } from './components/NextDepartures';
export { StaleDataBanner } from './components/StaleDataBanner';
export { StopCard } from './components/StopCard';
export { StopSubtitle } from './components/StopSubtitle';
export { useDepartureBoard } from './hooks/useDepartureBoard';
export { StopTimetableScreen } from './screens/StopTimetableScreen';
export { buildDepartureSpeech } from './utils/departureLabels';
export {
  DEPARTURE_POLL_INTERVAL_MS,
  type DepartureBoard,
} from './utils/departureRules';
export { buildStopLabel } from './utils/stopLabels';
