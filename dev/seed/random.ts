// A seeded random number generator, so that the demo store is the same on every run.

export type Random = ReturnType<typeof createRandom>

// The Park-Miller generator.
const MODULUS = 2_147_483_647
const MULTIPLIER = 48_271

export function createRandom(seed: number) {
  let state = seed
  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS
    return state / MODULUS
  }
  /** Both bounds are included. */
  const drawInteger = (min: number, max: number) =>
    min + Math.floor(drawFraction() * (max - min + 1))
  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
  }
}
