import { sortBy } from 'remeda';

/** Uniform in [0, 1). */
export type GetRandom = () => number;

/**
 * Returns the values in random order. A value with twice the weight is twice as likely to come
 * first (Efraimidis-Spirakis sampling). Weights must be positive.
 */
export function shuffleValues<Value>(
  values: readonly Value[],
  getRandom: GetRandom,
  getWeight: (value: Value) => number = () => 1,
): Value[] {
  const entries = values.map((value) => ({
    value,
    rank: -(getRandom() ** (1 / getWeight(value))),
  }));
  return sortBy(entries, ({ rank }) => rank).map(({ value }) => value);
}

/** Returns the value at `index`, wrapping around the end of `values`. */
export function getCyclicValue<Value>(values: readonly Value[], index: number): Value {
  const value = values[index % values.length];
  if (value === undefined) throw new RangeError(`No value at index ${index} of ${values.length}.`);
  return value;
}

export function pickRandomValue<Value>(values: readonly Value[], getRandom: GetRandom): Value {
  return getCyclicValue(values, Math.floor(getRandom() * values.length));
}
