import type { Operator } from '../../model/poi.js';
import { filterUrl } from '../../utils/urlFilter.js';
import type { PricingSegmentRow, RentalUris } from './fileSchemas.js';
import type { GbfsFiles } from './readGbfsFiles.js';
import type {
  PricingPlan,
  PricingSegment,
  RentalSystemSource,
} from './types.js';

export type GbfsSystem = GbfsFiles & RentalSystemSource;

export function buildOperator(
  { system, operatorUrlSchemes }: GbfsSystem,
  rentalUris?: RentalUris | null,
): Operator {
  return {
    name: system.name,
    phone: system.phone_number ?? null,
    webUrl:
      filterUrl(rentalUris?.web, operatorUrlSchemes) ?? filterUrl(system.url),
    iosUrl: filterUrl(rentalUris?.ios, operatorUrlSchemes),
    androidUrl: filterUrl(rentalUris?.android, operatorUrlSchemes),
  };
}

/** Keeps fractions of a cent, such as a rate of 0.875, but no floating-point error. */
function convertToCents(amount: number): number {
  return Math.round(amount * 1_000_000) / 10_000;
}

function buildPricingSegment({
  start,
  end,
  interval,
  rate,
}: PricingSegmentRow): PricingSegment {
  return { start, end: end ?? null, interval, rateCents: convertToCents(rate) };
}

/** Without a `planId`, the price is known only when the system has a single plan. */
export function findPricingPlan(
  { pricingPlans }: GbfsSystem,
  planId?: string | null,
): PricingPlan | null {
  const candidates = planId
    ? pricingPlans.filter(plan => plan.plan_id === planId)
    : pricingPlans;
  if (candidates.length !== 1) {
    return null;
  }

  const [plan] = candidates;
  return {
    currency: plan.currency,
    baseCents: convertToCents(plan.price),
    perMinute: (plan.per_min_pricing ?? []).map(buildPricingSegment),
    perKm: (plan.per_km_pricing ?? []).map(buildPricingSegment),
  };
}
