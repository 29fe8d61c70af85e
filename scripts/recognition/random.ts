import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Uniform in [min, max). */
export type RandomSource = (min: number, max: number) => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = mersenne(seed);
  return (min, max) => min + uniformFloat64(generator) * (max - min);
}
