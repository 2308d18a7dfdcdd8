import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Dice = ReturnType<typeof diceFrom>;

/** Every choice of a run, ids included, so that its seed replays it. */
export function diceFrom(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => uniformInt(generator, low, high);
  const hex = (digits: number) => Array.from({ length: digits }, () => between(0, 15).toString(16)).join('');
  const pick = <Item>(items: readonly Item[]): Item | undefined =>
    items.length > 0 ? items[between(0, items.length - 1)] : undefined;

  return {
    between,
    pick,
    chance: (share: number) => between(0, 9_999) < share * 10_000,
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
    weighted: <Name extends string>(weights: Record<Name, number>) =>
      pick(
        Object.entries<number>(weights).flatMap(([name, weight]) => Array<string>(weight).fill(name)),
      ) as Name,
  };
}
