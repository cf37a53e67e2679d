/** Returns a number from 0 up to 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same seed always yields the same sequence. */
export function createRandom(seed: number): Random {
  let value = ((Math.abs(seed) * MULTIPLIER) % (MODULUS - 1)) + 1;
  return () => {
    value = (value * MULTIPLIER) % MODULUS;
    return value / MODULUS;
  };
}
