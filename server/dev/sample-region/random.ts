import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const SAMPLE_SEED = 73100;

export interface Random {
  drawNumber(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
}

/** Instances with one `seed` yield the same sequence. */
export function createRandom(seed = SAMPLE_SEED): Random {
  const generator = xoroshiro128plus(seed);

  return {
    drawNumber: (min, max) => min + (max - min) * uniformFloat64(generator),
    drawBoolean: probability => uniformFloat64(generator) < probability,
  };
}
