export { HeldBookingCard } from './components/HeldBookingCard';
export { useHeldStationId } from './hooks/useCurrentBooking';
export { BikeBookingScreen } from './screens/BikeBookingScreen';
