export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN for an empty array. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}
