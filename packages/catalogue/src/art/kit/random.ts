import seedrandom from 'seedrandom';

export interface Random {
  between(low: number, high: number): number;
  /** Both ends included. */
  whole(low: number, high: number): number;
  /** Up to `reach` either side of zero. */
  spread(reach: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** The item at `index`, starting again from the first when the list runs out. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at ${index} in a list of ${items.length}`);
  return item;
}

export function randomFrom(seed: string): Random {
  const next = seedrandom.alea(seed);
  const between = (low: number, high: number) => low + next() * (high - low);
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    spread: (reach) => between(-reach, reach),
    pick: (items) => cycle(items, whole(0, items.length - 1)),
  };
}
