export const ATMOSPHERIC_PSIA = 14.696;
/** 40 CFR 82.156 measures vacuum from this atmosphere. */
const ATMOSPHERIC_INCHES_HG = 29.9;

export const READING_UNITS = ['fahrenheit', 'psig', 'inchesHg'] as const;
export type ReadingUnit = (typeof READING_UNITS)[number];

/** A value as a thermometer or a compound gauge shows it. `inchesHg` is vacuum. */
export type Reading = { value: number; unit: ReadingUnit };

function roundToTenth(value: number): number {
  // Adding 0 normalizes -0, which would be formatted with its sign.
  return Math.round(value * 10) / 10 + 0;
}

export function createTemperatureReading(temperatureF: number): Reading {
  return { value: roundToTenth(temperatureF), unit: 'fahrenheit' };
}

/** Returns `psia` in psig, or in inches of mercury vacuum below atmospheric pressure. */
export function createGaugeReading(psia: number): Reading {
  const vacuum = roundToTenth(ATMOSPHERIC_INCHES_HG * (1 - psia / ATMOSPHERIC_PSIA));
  return vacuum > 0
    ? { value: vacuum, unit: 'inchesHg' }
    : { value: roundToTenth(psia - ATMOSPHERIC_PSIA), unit: 'psig' };
}

/** The sign of a vacuum `value` is ignored, because digital gauges show vacuum as negative. */
export function convertToPsia(value: number, unit: 'psig' | 'inchesHg'): number {
  return unit === 'psig'
    ? value + ATMOSPHERIC_PSIA
    : ATMOSPHERIC_PSIA * (1 - Math.abs(value) / ATMOSPHERIC_INCHES_HG);
}
