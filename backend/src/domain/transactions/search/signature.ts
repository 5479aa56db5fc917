const BITS_POWER = 13;
const LONGEST_RUN = 4;
/** Enough to rule out nearly any chunk that more would. */
const MAX_BITS_TESTED = 16;

/** Visits the bit of every run of 1 to 4 characters. Stored signatures depend on it, so a change must pack all days again. */
function forEachRun(text: string, visit: (bit: number, length: number) => void): void {
  for (let start = 0; start < text.length; start++) {
    let hash = 1;
    for (let length = 1; length <= LONGEST_RUN && start + length <= text.length; length++) {
      hash = Math.imul((hash >>> 15) ^ hash ^ text.charCodeAt(start + length - 1), 0x9e3779b1);
      visit(hash >>> (32 - BITS_POWER), length);
    }
  }
}

/** A Bloom filter of the text's short runs, with its bits numbered as PostgreSQL's `get_bit` does. */
export function signatureOf(text: string): Buffer {
  const bytes = Buffer.alloc(2 ** BITS_POWER / 8);
  forEachRun(text, (bit) => (bytes[bit >> 3] = (bytes[bit >> 3] ?? 0) | (1 << (bit & 7))));
  return bytes;
}

/** Bits that the signature of any text with this part has. The rarest come first: long runs, and those near its end. */
export function bitsOf(part: string): number[] {
  const runs: { bit: number; length: number }[] = [];
  forEachRun(part, (bit, length) => runs.unshift({ bit, length }));
  const bits = runs.sort((one, other) => other.length - one.length).map(({ bit }) => bit);
  return [...new Set(bits)].slice(0, MAX_BITS_TESTED);
}
