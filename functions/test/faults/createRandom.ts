import { createHash } from 'node:crypto';

/** Returns a sequence of random choices that depends only on `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;
  const drawNumber = () =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;

  return {
    drawBoolean: (probability: number) => drawNumber() < probability,
    drawInteger: (min: number, max: number) => min + Math.floor(drawNumber() * (max - min + 1)),
    drawItem: <Item>(items: readonly Item[]) => items[Math.floor(drawNumber() * items.length)]!,
    shuffleItems: <Item>(items: Item[]) =>
      items
        .map((item) => ({ item, sortKey: drawNumber() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}

export type Random = ReturnType<typeof createRandom>;
