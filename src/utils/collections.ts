export function sumBy<T>(values: readonly T[], getNumber: (value: T) => number): number {
  let sum = 0;
  for (const value of values) {
    sum += getNumber(value);
  }
  return sum;
}

/** Groups in first-seen key order. Hermes has no `Map.groupBy`. */
export function groupBy<T, Key>(
  values: readonly T[],
  getKey: (value: T) => Key,
): Map<Key, [T, ...T[]]> {
  const groups = new Map<Key, [T, ...T[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}

/** Returns the integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
