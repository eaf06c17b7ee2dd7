import type { TFunction } from 'i18next';

import type { AccentName } from '../../../consts/palette';
import type { Reading } from '../../../domain/reference/readings';
import type { CurveKind } from '../../../domain/reference/saturation';

export const CURVE_ACCENTS: Record<CurveKind, AccentName> = {
  saturation: 'blue',
  bubble: 'blue',
  dew: 'orange',
};

/** A pressure always has one decimal. There is no thousands separator, so it can be typed back. */
export function formatReading(t: TFunction, { value, unit }: Reading): string {
  const numeral = unit === 'fahrenheit' ? String(value).replace('-', '−') : value.toFixed(1);
  return t(`reference.chart.reading.${unit}`, { value: numeral });
}
