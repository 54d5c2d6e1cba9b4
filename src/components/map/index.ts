export {
  ClusterMarker,
  IconMarker,
  PositionMarker,
  RingMarker,
} from './markers';
