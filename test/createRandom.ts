/** Returns a linear congruential generator of numbers in [0, 1), whose sequence depends only on `seed`. */
export function createRandom(seed: number) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
