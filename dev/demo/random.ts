export interface Random {
  getNumber(minimum: number, maximum: number): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so the demo is the same on every machine. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;

  function getNumber(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  }

  function getInteger(minimum: number, maximum: number): number {
    return Math.floor(getNumber(minimum, maximum + 1));
  }

  return {
    getNumber,
    getInteger,
    pickItem: (items) => getItem(items, getInteger(0, items.length - 1)),
  };
}

/** Returns the item at `index`, which wraps around at the end of `items`. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
