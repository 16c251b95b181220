export interface Random {
  /** Returns a number from 0 up to but excluding 1. */
  nextFloat: () => number;
  /** Both bounds are inclusive. */
  nextInteger: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  /** Returns an id in the format of a UUID. */
  nextId: () => string;
  /** A `skew` above 1 favors the first items. */
  pickItem: <Item>(items: readonly Item[], skew?: number) => Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator, whose sequence depends only on `seed`. */
export const createRandom = (seed: number): Random => {
  let state = (seed % (MODULUS - 1)) + 1;
  const nextFloat = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFloat() * (max - min + 1));

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat() < probability,
    nextId: () =>
      "xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx".replace(/x/g, () => nextInteger(0, 15).toString(16)),
    pickItem: (items, skew = 1) => {
      const item = items[Math.floor(nextFloat() ** skew * items.length)];
      if (item === undefined) {
        throw new Error("items has length 0; expected at least 1");
      }
      return item;
    },
  };
};
