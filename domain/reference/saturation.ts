import { type ParsedInput, parseReadingInput } from './readingInput';
import {
  convertToPsia,
  createGaugeReading,
  createTemperatureReading,
  type Reading,
  type ReadingUnit,
} from './readings';
import type { SaturationTable } from './types';

const RANKINE_OFFSET = 459.67;
/** Half of the last displayed digit, so that the rounded first and last rows are in range. */
const RANGE_TOLERANCE = 0.05;

type SaturationPoint = { temperatureF: number; psia: number };
export type CurveKind = 'saturation' | 'bubble' | 'dew';
export type SaturationCurve = { kind: CurveKind; points: SaturationPoint[] };

/** `point` is null when the value is in the range of the blend's other curve only. */
export type CurveMatch = { kind: CurveKind; point: SaturationPoint | null };

export type Lookup =
  | Exclude<ParsedInput, { status: 'valid' }>
  | { status: 'outOfRange'; minimum: Reading; maximum: Reading }
  | { status: 'found'; matches: CurveMatch[] };

type Axis = keyof SaturationPoint;

/** ln(P) is almost linear in 1/T (Clausius-Clapeyron), so interpolation uses these scales. */
const SCALES = {
  temperatureF: {
    apply: (temperatureF: number) => 1 / (temperatureF + RANKINE_OFFSET),
    invert: (scaledValue: number) => 1 / scaledValue - RANKINE_OFFSET,
  },
  psia: { apply: Math.log, invert: Math.exp },
};

export function getCurves(table: SaturationTable): SaturationCurve[] {
  const createCurve = (kind: CurveKind, pressures: number[]): SaturationCurve => ({
    kind,
    points: pressures.map((psia, rowIndex) => ({
      temperatureF: table.startTemperatureF + rowIndex * table.stepF,
      psia,
    })),
  });
  return table.dewPsia
    ? [createCurve('bubble', table.bubblePsia), createCurve('dew', table.dewPsia)]
    : [createCurve('saturation', table.bubblePsia)];
}

export function getAxisRange(curves: SaturationCurve[], axis: Axis): [number, number] {
  const values = curves.flatMap(curve => curve.points.map(point => point[axis]));
  return [Math.min(...values), Math.max(...values)];
}

/** Returns the point of `curve` whose `axis` coordinate is `value`, or null outside its range. */
export function interpolatePoint(
  curve: SaturationCurve,
  axis: Axis,
  value: number,
): SaturationPoint | null {
  const upperIndex = curve.points.findIndex(point => point[axis] > value);
  const lower = curve.points[upperIndex - 1];
  const upper = curve.points[upperIndex];
  if (!lower || !upper) {
    return curve.points.find(point => Math.abs(point[axis] - value) <= RANGE_TOLERANCE) ?? null;
  }

  const scale = SCALES[axis].apply;
  const fraction = (scale(value) - scale(lower[axis])) / (scale(upper[axis]) - scale(lower[axis]));
  const interpolateAxis = (outputAxis: Axis): number => {
    const { apply, invert } = SCALES[outputAxis];
    return invert((1 - fraction) * apply(lower[outputAxis]) + fraction * apply(upper[outputAxis]));
  };
  return { temperatureF: interpolateAxis('temperatureF'), psia: interpolateAxis('psia') };
}

/** Finds the typed `text`, a value in `unit`, on each of `curves`. */
export function lookUpSaturation(
  curves: SaturationCurve[],
  text: string,
  unit: ReadingUnit,
): Lookup {
  const input = parseReadingInput(text, unit);
  if (input.status !== 'valid') return input;

  const isTemperature = unit === 'fahrenheit';
  const axis = isTemperature ? 'temperatureF' : 'psia';
  const value = isTemperature ? input.value : convertToPsia(input.value, unit);
  const matches = curves.map(curve => ({
    kind: curve.kind,
    point: interpolatePoint(curve, axis, value),
  }));
  if (matches.some(match => match.point)) return { status: 'found', matches };

  const createReading = isTemperature ? createTemperatureReading : createGaugeReading;
  const [minimum, maximum] = getAxisRange(curves, axis);
  return { status: 'outOfRange', minimum: createReading(minimum), maximum: createReading(maximum) };
}

/** Returns the coordinate of `point` that a value typed in `inputUnit` looks up. */
export function getResultReading(point: SaturationPoint, inputUnit: ReadingUnit): Reading {
  return inputUnit === 'fahrenheit'
    ? createGaugeReading(point.psia)
    : createTemperatureReading(point.temperatureF);
}
