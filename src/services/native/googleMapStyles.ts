import type { MapStyleElement } from 'react-native-maps';
import {
  darkMapColors,
  lightMapColors,
  type MapColors,
} from '../../theme/mapColors';

function buildFill(featureType: string, color: string): MapStyleElement {
  return { featureType, elementType: 'geometry', stylers: [{ color }] };
}

function buildMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    buildFill('all', colors.land),
    buildFill('landscape.man_made', colors.building),
    buildFill('poi.park', colors.park),
    buildFill('road', colors.street),
    buildFill('transit.line', colors.railway),
    buildFill('water', colors.water),
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit.station', stylers: [{ visibility: 'off' }] },
  ];
}

export const LIGHT_MAP_STYLE = buildMapStyle(lightMapColors);
export const DARK_MAP_STYLE = buildMapStyle(darkMapColors);
