/** The fraction of `values` that satisfy `predicate`. NaN, which is null in JSON, for none. */
export function getRate<T>(values: T[], predicate: (value: T) => boolean): number {
  return values.filter(predicate).length / values.length;
}

/** Nearest rank; `fraction` 0.5 gives the median. */
export function getQuantile(values: number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.ceil(sorted.length * fraction) - 1] ?? NaN;
}
