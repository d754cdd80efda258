import { createHash } from 'node:crypto';

/** Creates a random source whose values depend only on `seedText`. */
export function createRandom(seedText) {
  let drawCount = 0;

  /** Returns a number in [0, 1). */
  function drawFraction() {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seedText}:${drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  /** Returns an integer in [min, max]. */
  function drawInteger(min, max) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    /** Returns undefined if `items` is empty. */
    drawItem: (items) => items[drawInteger(0, items.length - 1)],

    /** Returns a key of `weights`, with a probability proportional to its value. */
    drawKey(weights) {
      const totalWeight = Object.values(weights).reduce((sum, weight) => sum + weight);
      let remainingWeight = drawFraction() * totalWeight;
      return Object.keys(weights).find((key) => (remainingWeight -= weights[key]) < 0);
    },
  };
}
