import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Line, Polygon, Polyline, Svg, Text as SvgText } from 'react-native-svg';

import { fonts } from '../../consts/typography';
import { countDaysBetween, type LocalDate } from '../../domain/localDate';
import { READY_SCORE } from '../../domain/readiness';
import type { SeriesPoint } from '../../domain/readinessSeries';
import { usePalette } from '../../hooks/usePalette';

const HEIGHT = 190;
const PLOT = { left: 30, right: 8, top: 10, bottom: 26 };
const GRID_SCORES = [0, 20, 40, 60, 80, 100];
const LABEL_STYLE = { fontFamily: fonts.regular, fontSize: 12 };

type Props = { points: readonly SeriesPoint[]; width: number };

export function ReadinessChart({ points, width }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { accents, border, card, secondaryText } = usePalette();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const plotRight = width - PLOT.right;
  const dayCount = countDaysBetween(first.date, last.date);
  const getX = (date: LocalDate): number =>
    PLOT.left +
    (plotRight - PLOT.left) * (dayCount === 0 ? 0 : countDaysBetween(first.date, date) / dayCount);
  const getY = (score: number): number =>
    PLOT.top + (HEIGHT - PLOT.top - PLOT.bottom) * (1 - score / 100);
  const formatDate = (date: LocalDate): string => t('common.shortDate', { date: parseISO(date) });
  const linePoints = points.map(({ date, score }) => `${getX(date)},${getY(score)}`).join(' ');
  const label = t('progress.chart.label', {
    firstScore: first.score,
    firstDate: formatDate(first.date),
    lastScore: last.score,
    lastDate: formatDate(last.date),
    readyScore: READY_SCORE,
  });

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${PLOT.left},${getY(0)} ${linePoints} ${getX(last.date)},${getY(0)}`}
          fill={accents.green.tint}
        />
        {GRID_SCORES.map(score => {
          const isReadyLine = score === READY_SCORE;
          return (
            <G key={score}>
              <Line
                x1={PLOT.left}
                x2={plotRight}
                y1={getY(score)}
                y2={getY(score)}
                stroke={isReadyLine ? accents.green.text : border}
                strokeDasharray={isReadyLine ? '5 4' : undefined}
              />
              <SvgText
                {...LABEL_STYLE}
                x={PLOT.left - 8}
                y={getY(score) + 4}
                textAnchor="end"
                fill={isReadyLine ? accents.green.text : secondaryText}
              >
                {String(score)}
              </SvgText>
            </G>
          );
        })}
        <SvgText
          {...LABEL_STYLE}
          fontFamily={fonts.semiBold}
          x={PLOT.left + 8}
          y={getY(READY_SCORE) - 6}
          fill={accents.green.text}
        >
          {t('coach.status.ready')}
        </SvgText>
        <Polyline
          points={linePoints}
          fill="none"
          stroke={accents.green.fill}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={getX(last.date)}
          cy={getY(last.score)}
          r={4.5}
          fill={card}
          stroke={accents.green.fill}
          strokeWidth={2.5}
        />
        <SvgText {...LABEL_STYLE} x={PLOT.left} y={HEIGHT - 6} fill={secondaryText}>
          {formatDate(first.date)}
        </SvgText>
        {dayCount > 0 && (
          <SvgText
            {...LABEL_STYLE}
            x={plotRight}
            y={HEIGHT - 6}
            textAnchor="end"
            fill={secondaryText}
          >
            {formatDate(last.date)}
          </SvgText>
        )}
      </Svg>
    </View>
  );
}
