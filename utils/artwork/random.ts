/** Returns the next number of a sequence, from `minimum` (inclusive) to `maximum` (exclusive). */
export type RandomGenerator = (minimum: number, maximum: number) => number;

const FNV_OFFSET_BASIS = 2166136261;
const FNV_PRIME = 16777619;
const LCG_MULTIPLIER = 1664525;
const LCG_INCREMENT = 1013904223;
const LCG_MODULUS = 2 ** 32;

function hashText(text: string): number {
  const signedHash = [...text].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME),
    FNV_OFFSET_BASIS,
  );
  return signedHash >>> 0;
}

/** Creates a linear congruential generator that starts from the FNV-1a hash of `seed`. */
export function createRandomGenerator(seed: string): RandomGenerator {
  let state = hashText(seed);
  return (minimum, maximum) => {
    state = (state * LCG_MULTIPLIER + LCG_INCREMENT) % LCG_MODULUS;
    return minimum + (state / LCG_MODULUS) * (maximum - minimum);
  };
}
