const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const SMALLEST_STEP = 1000;

export const SECTIONS = 4;

/** The round amount between two rules of the chart, such that the highest value fits under the top one. */
export function stepFor(highest: number): number {
  const least = Math.max(highest / SECTIONS, SMALLEST_STEP);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * (ROUND_STEPS.find((step) => step * power >= least) ?? 10);
}

/** 1,500,000 is 1.5 of magnitude 2, the millions. */
export function inMagnitudes(amount: number, largest: number): { value: number; magnitude: number } {
  const magnitude = Math.min(largest, Math.floor((String(amount).length - 1) / 3));
  return { value: amount / 1000 ** magnitude, magnitude };
}

/** Evenly spaced points to label, always with the last. */
export function labelledIndexes(pointCount: number, room: number): number[] {
  const every = Math.ceil(pointCount / Math.max(1, room));
  return Array.from(
    { length: Math.ceil(pointCount / every) },
    (_, index) => pointCount - 1 - index * every,
  ).reverse();
}
