export { IconMarker, PositionMarker, RingMarker } from './markers';
