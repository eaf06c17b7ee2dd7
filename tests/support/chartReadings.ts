import { bundledReference } from '../../content/bundledReference';
import type { ReadingUnit } from '../../domain/reference/readings';
import { getCurves, getResultReading, lookUpSaturation } from '../../domain/reference/saturation';

export function findCurves(refrigerantId: string) {
  return getCurves(bundledReference.loadSaturationTables().find(({ id }) => id === refrigerantId)!);
}

/** Returns the readings that the chart displays for `value`: one, or bubble and dew. */
export function readChart(refrigerantId: string, value: number, unit: ReadingUnit = 'fahrenheit') {
  const lookup = lookUpSaturation(findCurves(refrigerantId), String(value), unit);
  if (lookup.status !== 'found') throw new Error(`value ${value} has status ${lookup.status}`);
  return lookup.matches.map(({ point }) => point && getResultReading(point, unit));
}
