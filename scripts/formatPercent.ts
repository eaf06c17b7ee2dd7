/** Formats a `fraction` of 0 to 1 as a percentage with one decimal, and NaN as "n/a". */
export function formatPercent(fraction: number): string {
  return Number.isNaN(fraction) ? 'n/a' : `${(100 * fraction).toFixed(1)}%`;
}
