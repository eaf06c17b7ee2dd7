import { createGaugeReading } from './readings';
import { getCurves, interpolatePoint, lookUpSaturation } from './saturation';
import { bundledReference } from '../../content/bundledReference';
import { findCurves, readChart } from '../../tests/support/chartReadings';

const curves = bundledReference.loadSaturationTables().flatMap(getCurves);

it.each([
  ['R-22', 70, { value: 121.4, unit: 'psig' }],
  ['R-134a', 70, { value: 71.1, unit: 'psig' }],
  ['R-123', 40, { value: 18.1, unit: 'inchesHg' }],
])('gives %s at %d °F as %j', (refrigerantId, temperatureF, expectedReading) => {
  expect(readChart(refrigerantId, temperatureF)).toEqual([expectedReading]);
});

it('looks up the temperature of a gauge pressure', () => {
  expect(readChart('R-22', 121.4, 'psig')).toEqual([{ value: 70, unit: 'fahrenheit' }]);
});

it.each([15.6, -15.6])('looks up the temperature of %d in. Hg', vacuum => {
  expect(readChart('R-11', vacuum, 'inchesHg')).toEqual([{ value: 40, unit: 'fahrenheit' }]);
});

it('gives the bubble and the dew pressure of a blend', () => {
  expect(readChart('R-407C', 40).map(reading => reading?.value)).toEqual([80.2, 63.2]);
});

it('gives only the dew point of a pressure below the bubble curve', () => {
  expect(readChart('R-407C', 1.6, 'psig')).toEqual([
    null,
    { value: expect.closeTo(-30, 0), unit: 'fahrenheit' },
  ]);
});

it('shows a pressure just below atmospheric as an unsigned 0 psig', () => {
  expect(createGaugeReading(14.69)).toEqual({ value: 0, unit: 'psig' });
});

it.each(['-41', '86'])('reports the range of the table for %s °F', text => {
  expect(lookUpSaturation(findCurves('R-744'), text, 'fahrenheit')).toEqual({
    status: 'outOfRange',
    minimum: { value: -40, unit: 'fahrenheit' },
    maximum: { value: 85, unit: 'fahrenheit' },
  });
});

it('finds every pressure that a table displays, the rounded first and last rows included', () => {
  const statuses = curves.flatMap(curve =>
    curve.points
      .map(({ psia }) => createGaugeReading(psia))
      .map(({ value, unit }) => lookUpSaturation([curve], String(value), unit).status),
  );

  expect(new Set(statuses)).toEqual(new Set(['found']));
});

it('interpolates across a 10 °F gap within 0.1 psi below 400 psia', () => {
  const errorsPsi = curves.flatMap(curve =>
    curve.points
      .slice(1, -1)
      .filter(({ psia }) => psia < 400)
      .map(omittedPoint => {
        const points = curve.points.filter(point => point !== omittedPoint);
        const estimate = interpolatePoint(
          { ...curve, points },
          'temperatureF',
          omittedPoint.temperatureF,
        );
        return Math.abs(estimate!.psia - omittedPoint.psia);
      }),
  );

  expect(Math.max(...errorsPsi)).toBeLessThan(0.1);
});
