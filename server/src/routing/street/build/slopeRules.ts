import type { StreetProfile } from '../types.js';

interface SlopeRule {
  /** The share of time added for each unit of slope uphill. */
  uphillRate: number;
  /** Downhill, up to this slope costs no extra time. */
  freeDownhillSlope: number;
  /** The share of time added for each unit of slope beyond freeDownhillSlope. */
  downhillRate: number;
}

type SlopeProfile = Exclude<StreetProfile, 'car'>;

const SLOPE_RULES: Record<SlopeProfile, SlopeRule> = {
  walk: { uphillRate: 6, freeDownhillSlope: 0.1, downhillRate: 4 },
  wheelchair: { uphillRate: 12, freeDownhillSlope: 0.05, downhillRate: 8 },
  bike: { uphillRate: 25, freeDownhillSlope: 0.12, downhillRate: 6 },
  electricBike: { uphillRate: 6, freeDownhillSlope: 0.12, downhillRate: 6 },
};

/** The share of a bike's time saved for each unit of slope downhill, until it has to brake. */
const COASTING_RATE = 10;
const MAX_COASTING_SAVING = 0.4;

/** The time on `slope` (rise over run) as a multiple of the time on level ground. */
export function getSlopeTimeFactor(
  profile: SlopeProfile,
  slope: number,
): number {
  const { uphillRate, freeDownhillSlope, downhillRate } = SLOPE_RULES[profile];
  if (slope >= 0) {
    return 1 + uphillRate * slope;
  }

  const isBike = profile === 'bike' || profile === 'electricBike';
  const saving = isBike
    ? Math.min(MAX_COASTING_SAVING, COASTING_RATE * -slope)
    : 0;
  return 1 - saving + downhillRate * Math.max(0, -slope - freeDownhillSlope);
}
