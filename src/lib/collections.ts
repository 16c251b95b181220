/**
 * Binary search. Returns the index of the first item for which `isBefore` is false, given that all
 * items for which it is true come first.
 */
export const findPartitionIndex = <Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number => {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const item = items[middleIndex];
    if (item !== undefined && isBefore(item)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
};

export const appendToGroup = <Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void => {
  const group = groups.get(key);
  if (group === undefined) {
    groups.set(key, [item]);
  } else {
    group.push(item);
  }
};

export const countOccurrences = <Value>(values: readonly Value[]): Map<Value, number> => {
  const counts = new Map<Value, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
};

/** Returns the distinct `values`, most frequent first. Ties keep the order of first occurrence. */
export const rankByFrequency = <Value>(values: readonly Value[]): Value[] =>
  [...countOccurrences(values)]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([value]) => value);

export const areDistinct = (values: readonly unknown[]): boolean =>
  new Set(values).size === values.length;

export const sumValues = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);
