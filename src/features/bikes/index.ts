export { HeldBookingCard } from './components/HeldBookingCard';
export { BikeBookingScreen } from './screens/BikeBookingScreen';
