import fc from 'fast-check';
import { generateVillage } from '../dev/samples/generateVillage';
import { createRandom } from '../dev/samples/random';
import { startRandomUpgrades } from '../dev/samples/simulatePlayer';
import { resolveState } from '../src/domain/village/resolveState';
import { HOUR_MS, NOW } from './villages';

/** A village at any hall, from maxed to heavily rushed, with some workers busy. Resolved at `NOW`. */
export const villageStateArbitrary = fc
  .record({
    townHall: fc.integer({ min: 1, max: 19 }),
    builderHall: fc.integer({ min: 0, max: 10 }),
    builderCount: fc.integer({ min: 1, max: 5 }),
    deficit: fc.constantFrom(0.05, 0.2, 0.5, 0.8),
    seed: fc.nat(1_000_000),
    elapsedHours: fc.nat(72),
  })
  .map(({ elapsedHours, ...parameters }) => {
    const startedAt = NOW - elapsedHours * HOUR_MS;
    return resolveState(
      startRandomUpgrades(generateVillage(parameters), startedAt, createRandom(parameters.seed)),
      NOW,
    );
  });

/** `text` with up to four spans deleted or replaced by JSON fragments. */
export function createMutationArbitrary(text: string) {
  const edit = fc.record({
    index: fc.nat(text.length),
    deleteCount: fc.nat(12),
    insertion: fc.constantFrom(
      '',
      '0',
      '9',
      '-1',
      '1e99',
      '0.5',
      'null',
      '"x"',
      '[',
      ']',
      '{',
      '}',
      ',',
      '"',
    ),
  });
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    let mutated = text;
    for (const { index, deleteCount, insertion } of edits) {
      mutated = mutated.slice(0, index) + insertion + mutated.slice(index + deleteCount);
    }
    return mutated;
  });
}

/** `text` with some of its numbers replaced, which keeps it valid JSON. */
export function createNumberMutationArbitrary(text: string) {
  const numberCount = text.match(/(?<=:)\d+/g).length;
  const replacement = fc.tuple(
    fc.nat(numberCount - 1),
    fc.constantFrom(0, 1, 2, 30, 999, 1000001, 1000010, 1000085, 4000000, 28000000),
  );
  return fc.array(replacement, { minLength: 1, maxLength: 3 }).map((replacements) => {
    const valueByIndex = new Map(replacements);
    let index = 0;
    return text.replace(/(?<=:)\d+/g, (original) => String(valueByIndex.get(index++) ?? original));
  });
}
