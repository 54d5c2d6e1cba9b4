export {
  estimateTextWidth,
  layOutLabels,
  type MapBox,
  type MapLabel,
} from './labelLayout';
export { LabelMarker } from './LabelMarker';
export { IconMarker, PositionMarker, RingMarker } from './markers';
