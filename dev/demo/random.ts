import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: string) {
  const getFraction = seedrandom(seed);
  return {
    getBoolean: (probability: number) => getFraction() < probability,
    getNumber: (min: number, max: number) => min + getFraction() * (max - min),
    pickItem: <T>(items: readonly T[]) => items[Math.floor(getFraction() * items.length)]!,
  };
}
