export { LabelMarker } from './LabelMarker';
export { IconMarker, PositionMarker, RingMarker } from './markers';
