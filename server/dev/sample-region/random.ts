import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const SEED = 73100;

export interface Random {
  drawNumber(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
}

/** Every instance yields the same sequence. */
export function createRandom(): Random {
  const generator = xoroshiro128plus(SEED);

  return {
    drawNumber: (min, max) => min + (max - min) * uniformFloat64(generator),
    drawBoolean: probability => uniformFloat64(generator) < probability,
  };
}
