import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Line, Polyline, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { CURVE_ACCENTS } from './chartFormatting';
import { fonts } from '../../../consts/typography';
import { ATMOSPHERIC_PSIA } from '../../../domain/reference/readings';
import {
  type CurveMatch,
  getAxisRange,
  type SaturationCurve,
} from '../../../domain/reference/saturation';
import { usePalette } from '../../../hooks/usePalette';

const HEIGHT = 210;
const INITIAL_WIDTH = 320;
const PLOT = { left: 36, rightMargin: 8, top: 26, bottom: HEIGHT - 24 };
const TEMPERATURE_STEP_F = 40;
const PRESSURE_STEPS_PSI = [10, 25, 50, 100, 200, 250];
const MAX_PRESSURE_STEP_COUNT = 5;
/** The extent of a label: its line height, and the width of the "°F" at the end of the axis. */
const LABEL_SIZE = { height: 16, width: 26 };

/** Returns the multiples of `step` from `minimum` to `maximum`. */
function listTicks(minimum: number, maximum: number, step: number): number[] {
  const firstIndex = Math.ceil(minimum / step);
  const length = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

type Props = { refrigerantId: string; curves: SaturationCurve[]; matches: CurveMatch[] };

export function SaturationPlot({ refrigerantId, curves, matches }: Props): ReactElement {
  const { t } = useTranslation();
  const { accents, border, card, secondaryText } = usePalette();
  const [width, setWidth] = useState(INITIAL_WIDTH);

  const right = width - PLOT.rightMargin;
  const [minimumF, maximumF] = getAxisRange(curves, 'temperatureF');
  const [, maximumPsia] = getAxisRange(curves, 'psia');
  const getX = (temperatureF: number): number =>
    PLOT.left + ((right - PLOT.left) * (temperatureF - minimumF)) / (maximumF - minimumF);
  const getY = (psia: number): number =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * psia) / maximumPsia;

  const maximumPsig = maximumPsia - ATMOSPHERIC_PSIA;
  const pressureStep =
    PRESSURE_STEPS_PSI.find(step => maximumPsig / step <= MAX_PRESSURE_STEP_COUNT) ?? maximumPsig;
  const temperatureTicks = listTicks(minimumF, maximumF, TEMPERATURE_STEP_F).filter(
    temperatureF => getX(temperatureF) < width - LABEL_SIZE.width,
  );
  const vacuumHeight = PLOT.bottom - getY(ATMOSPHERIC_PSIA);
  const labelProps = {
    fontFamily: fonts.regular,
    fontSize: 12,
    fill: secondaryText,
    textAnchor: 'end',
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('reference.chart.curveLabel', { refrigerant: refrigerantId })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect
          x={PLOT.left}
          y={PLOT.bottom - vacuumHeight}
          width={right - PLOT.left}
          height={vacuumHeight}
          fill={accents.purple.tint}
        />
        {vacuumHeight > LABEL_SIZE.height && (
          <SvgText
            {...labelProps}
            x={right - 6}
            y={PLOT.bottom - vacuumHeight / 2 + 4}
            fill={accents.purple.text}
          >
            {t('reference.chart.vacuum')}
          </SvgText>
        )}
        {listTicks(0, maximumPsig, pressureStep).map(psig => {
          const y = getY(psig + ATMOSPHERIC_PSIA);
          return (
            <G key={psig}>
              <Line x1={PLOT.left} x2={right} y1={y} y2={y} stroke={border} />
              <SvgText {...labelProps} x={PLOT.left - 6} y={y + 4}>
                {String(psig)}
              </SvgText>
            </G>
          );
        })}
        {temperatureTicks.map(tick => (
          <SvgText key={tick} {...labelProps} x={getX(tick)} y={HEIGHT - 6} textAnchor="middle">
            {String(tick)}
          </SvgText>
        ))}
        <SvgText {...labelProps} x={PLOT.left - 6} y={12}>
          {t('reference.chart.unit.psig')}
        </SvgText>
        <SvgText {...labelProps} x={right} y={HEIGHT - 6}>
          {t('reference.chart.unit.fahrenheit')}
        </SvgText>
        {curves.map(({ kind, points }) => (
          <Polyline
            key={kind}
            points={points
              .map(point => `${getX(point.temperatureF)},${getY(point.psia)}`)
              .join(' ')}
            fill="none"
            stroke={accents[CURVE_ACCENTS[kind]].text}
            strokeWidth={2.5}
            strokeDasharray={kind === 'dew' ? '6 5' : undefined}
            strokeLinecap="round"
          />
        ))}
        {matches.map(({ kind, point }) => {
          if (!point) return null;
          const x = getX(point.temperatureF);
          const y = getY(point.psia);
          return (
            <G key={kind} testID="lookup-marker" stroke={accents[CURVE_ACCENTS[kind]].text}>
              <Polyline
                points={`${PLOT.left},${y} ${x},${y} ${x},${PLOT.bottom}`}
                fill="none"
                strokeDasharray="2 3"
              />
              <Circle cx={x} cy={y} r={5} fill={card} strokeWidth={2.5} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
