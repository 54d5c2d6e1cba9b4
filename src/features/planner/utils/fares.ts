import { i18n } from '../../../i18n';
import { formatPrice } from '../../../utils/quantityFormat';
import type { Itinerary, Leg } from '../types';
import { isVehicleLeg } from './legs';
import { getLegName } from './legText';
import { t } from './translate';

export function describeItineraryFare(
  { fareEstimateCents, legs }: Itinerary,
  currency: string | undefined,
): string {
  return describeFare(fareEstimateCents, legs.some(isMetered), currency);
}

export function describeLegFare(
  leg: Leg,
  currency: string | undefined,
): string {
  const { cents, productId } = leg.fare;

  return cents === 0 && productId !== null
    ? t('fare.included')
    : describeFare(cents, isMetered(leg), currency);
}

/** Names the paying legs that none of the itinerary's tickets covers; null when there is none. */
export function describeUncoveredLegs({
  legs,
  tickets,
}: Itinerary): string | null {
  const coveredLegIndexes = tickets.flatMap(ticket => ticket.legIndexes);
  const legNames = legs
    .filter(
      (leg, legIndex) =>
        isVehicleLeg(leg) &&
        leg.fare.cents !== 0 &&
        !coveredLegIndexes.includes(legIndex),
    )
    .map(getLegName);

  return legNames.length > 0
    ? t('fare.notCovered', { legs: [...new Set(legNames)].join(', ') })
    : null;
}

function describeFare(
  cents: number | null,
  isEstimate: boolean,
  currency: string | undefined,
): string {
  if (cents === null) {
    return t('fare.unknown');
  }
  if (cents === 0) {
    return i18n.t('free');
  }

  const price = formatPrice(cents, currency);
  return isEstimate ? t('fare.estimate', { price }) : price;
}

function isMetered({ mode }: Leg): boolean {
  return mode === 'taxi' || mode === 'carshare';
}
