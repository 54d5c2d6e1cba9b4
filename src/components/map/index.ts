export { LabelledMarker } from './LabelledMarker';
export { IconMarker, PositionMarker, RingMarker } from './markers';
