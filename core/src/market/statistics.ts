/** Interpolates between the two nearest values. Throws a RangeError when `values` is empty. */
export function getQuantile(values: number[], ratio: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const position = (sortedValues.length - 1) * ratio;
  const lower = sortedValues[Math.floor(position)];
  const upper = sortedValues[Math.ceil(position)];
  if (lower === undefined || upper === undefined) {
    throw new RangeError(`ratio ${ratio} has no quantile in ${values.length} values`);
  }
  return lower + (upper - lower) * (position % 1);
}

/** Returns the most frequent value; among equally frequent ones, the first. */
export function findMode<Value>(values: Value[]): Value | undefined {
  const countOccurrences = (value: Value): number =>
    values.filter((other) => other === value).length;
  return [...values].sort((first, second) => countOccurrences(second) - countOccurrences(first))[0];
}
