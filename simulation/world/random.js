import prand from 'pure-rand';

/** The one source of chance in a run. It also serves as the server's `random`. */
export function createRandom(seed) {
  const generator = prand.xoroshiro128plus(seed);
  // Neighbouring seeds begin alike.
  generator.unsafeJump();

  const int = (min, max) =>
    prand.unsafeUniformIntDistribution(min, max, generator);
  const text = (length, base) =>
    Array.from({ length }, () => int(0, base - 1).toString(base)).join('');
  const pick = list => list[int(0, list.length - 1)];

  return {
    int,
    pick,
    chance: share => int(0, 999999) < share * 1000000,
    /** A key of `weights`, each as likely as its value. */
    weighted: weights =>
      pick(Object.entries(weights).flatMap(([key, n]) => Array(n).fill(key))),
    uuid: () => [8, 4, 4, 4, 12].map(length => text(length, 16)).join('-'),
    hex: bytes => text(bytes * 2, 16).toUpperCase(),
    digits: count => text(count, 10),
  };
}
