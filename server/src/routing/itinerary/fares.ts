import { sumBy } from '../../utils/aggregates.js';
import type { PricingPlan, PricingSegment } from '../../feeds/gbfs/types.js';
import type { LegFare } from '../../model/leg.js';
import type {
  ProductConfig,
  TransitFeedConfig,
} from '../../region/regionSchema.js';
import { isBoarding, isOnLine, type RouteLeg, type TimedLeg } from './legs.js';
import { countDrives } from './modes/carshare.js';
import type { PlannerData } from './types.js';

interface DistanceTariff {
  baseCents: number;
  centsPerKm: number;
}

function applyTariff(
  { baseCents, centsPerKm }: DistanceTariff,
  leg: RouteLeg,
): number {
  const distanceCents = Math.round((centsPerKm * leg.distanceMeters) / 1000);
  return (isBoarding(leg) ? baseCents : 0) + distanceCents;
}

/** Each interval that has begun is charged in full. */
function getSegmentCents(
  { start, end, interval, rateCents }: PricingSegment,
  quantity: number,
): number {
  const chargedQuantity = Math.min(quantity, end ?? Infinity) - start;
  if (chargedQuantity <= 0) {
    return 0;
  }

  return (
    rateCents * (interval === 0 ? 1 : Math.ceil(chargedQuantity / interval))
  );
}

function applyPricingPlan(
  { region }: PlannerData,
  plan: PricingPlan | null | undefined,
  leg: RouteLeg,
): number | null {
  if (!plan || plan.currency !== region.currency) {
    return null;
  }

  const driveCount = leg.kind === 'carshare' ? countDrives(leg) : 1;
  const minutes = (driveCount * leg.durationSeconds) / 60;
  const kilometers = (driveCount * leg.distanceMeters) / 1000;

  return Math.round(
    plan.baseCents +
      sumBy(plan.perMinute, segment => getSegmentCents(segment, minutes)) +
      sumBy(plan.perKm, segment => getSegmentCents(segment, kilometers)),
  );
}

function findFeedFare(
  { region, timetable }: PlannerData,
  leg: RouteLeg,
): TransitFeedConfig['fare'] {
  if (!isOnLine(leg)) {
    return undefined;
  }

  const feedId =
    leg.kind === 'flex'
      ? leg.segment.trip.feedId
      : timetable.feeds[leg.run.route.feedIndex].id;
  return region.transitFeeds.find(feed => feed.id === feedId)?.fare;
}

function findProduct(
  data: PlannerData,
  leg: RouteLeg,
): ProductConfig | undefined {
  const fare = findFeedFare(data, leg);
  return fare && 'productId' in fare
    ? data.region.products.find(product => product.id === fare.productId)
    : undefined;
}

/** The price of `leg` taken alone; null when it is unknown. */
export function getLegPriceCents(
  data: PlannerData,
  leg: RouteLeg,
): number | null {
  switch (leg.kind) {
    case 'walk':
    case 'link':
    case 'ownBike':
      return 0;
    case 'taxi':
      return data.region.taxi ? applyTariff(data.region.taxi, leg) : null;
    case 'sharedBike':
      return applyPricingPlan(data, leg.pickupStation?.pricingPlan, leg);
    case 'carshare':
      return applyPricingPlan(data, leg.car?.pricingPlan, leg);
    case 'transit':
    case 'flex': {
      const fare = findFeedFare(data, leg);
      return fare && 'baseCents' in fare
        ? applyTariff(fare, leg)
        : (findProduct(data, leg)?.priceCents ?? null);
    }
  }
}

/** One fare for each of `legs`. A ticket covers every boarding until it expires. */
export function listLegFares(data: PlannerData, legs: TimedLeg[]): LegFare[] {
  const expirySecondsByProduct = new Map<ProductConfig, number>();

  return legs.map(leg => {
    const product = findProduct(data, leg);
    if (!product) {
      return { cents: getLegPriceCents(data, leg), productId: null };
    }

    const expirySeconds = expirySecondsByProduct.get(product) ?? -Infinity;
    if (leg.startSeconds < expirySeconds || !isBoarding(leg)) {
      return { cents: 0, productId: product.id };
    }

    expirySecondsByProduct.set(
      product,
      leg.startSeconds + product.validityMin * 60,
    );
    return { cents: product.priceCents, productId: product.id };
  });
}
