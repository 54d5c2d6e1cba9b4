import {
  estimateTextWidth,
  LabelMarker,
  layOutLabels,
  type MapBox,
  type MapLabel,
} from '../../../../components/map';
import type { MapMarker } from '../../../../services';
import { typography } from '../../../../theme';
import type { Leg } from '../../types';
import { isVehicleLeg } from '../../utils/legs';
import { findBadgeCoordinate } from './itineraryMap';

/** A label may touch the rim of the destination's disc, which is often beside the last stop. */
const FLAG_SIZE = 12;
const MIN_BADGE_WIDTH = 30;
const BADGE_PADDING = { horizontal: 12, vertical: 4 };

/** Each label points away from its leg. A transfer within one stop has one label. */
function listLegLabels(
  { from, fromName, to, toName }: Leg,
  index: number,
  vehicleLegs: Leg[],
): MapLabel[] {
  const isSouthbound = to.lat < from.lat;
  const labels: MapLabel[] = [
    {
      coordinate: from,
      text: fromName,
      side: isSouthbound ? 'above' : 'below',
    },
  ];

  if (toName !== vehicleLegs[index + 1]?.fromName) {
    labels.push({
      coordinate: to,
      text: toName,
      side: isSouthbound ? 'below' : 'above',
    });
  }
  return labels.filter(({ text }) => text !== '');
}

function listBadgeBoxes(vehicleLegs: Leg[], fontScale: number): MapBox[] {
  const { fontSize, lineHeight } = typography.secondary;

  return vehicleLegs.flatMap(leg => {
    const coordinate = findBadgeCoordinate(leg);
    if (!leg.line || !coordinate) {
      return [];
    }

    const textWidth = estimateTextWidth(
      leg.line.shortName,
      fontSize * fontScale,
    );
    return {
      coordinate,
      width: Math.max(MIN_BADGE_WIDTH, textWidth + BADGE_PADDING.horizontal),
      height: lineHeight * fontScale + BADGE_PADDING.vertical,
    };
  });
}

/** The names of the boarding and alighting stops that cover no badge, flag or other name at `zoom`. */
export function buildLabelMarkers(
  legs: Leg[],
  zoom: number,
  fontScale: number,
): MapMarker[] {
  const vehicleLegs = legs.filter(isVehicleLeg);
  const flagBox = {
    coordinate: legs[legs.length - 1].to,
    width: FLAG_SIZE,
    height: FLAG_SIZE,
  };

  return layOutLabels(
    vehicleLegs.flatMap(listLegLabels),
    [...listBadgeBoxes(vehicleLegs, fontScale), flagBox],
    { zoom, fontScale },
  ).map(({ coordinate, text, side }, index) => ({
    id: `label-${index} ${text} ${side}`,
    coordinate,
    content: <LabelMarker label={text} side={side} />,
  }));
}
