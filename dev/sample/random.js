/** Returns a generator of numbers in [0, 1) that repeats for the same `seed`. */
export function createRandom(seed) {
  const modulus = 2147483647;
  let state = seed;
  return function getRandomFraction() {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
