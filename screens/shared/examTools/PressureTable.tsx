import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CURVE_ACCENTS, formatReading } from './chartFormatting';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../consts/layout';
import { groupItems } from '../../../domain/collections';
import { createGaugeReading, createTemperatureReading } from '../../../domain/reference/readings';
import { getCurves } from '../../../domain/reference/saturation';
import type { SaturationTable } from '../../../domain/reference/types';
import { usePalette } from '../../../hooks/usePalette';

type Props = { table: SaturationTable };

/** Memoized, so that a keystroke in the look-up field renders none of its rows. */
export const PressureTable = memo(function PressureTable({ table }: Props): ReactElement {
  const { t } = useTranslation();
  const { page } = usePalette();
  const curves = getCurves(table);
  const rows = groupItems(
    curves.flatMap(curve => curve.points),
    point => point.temperatureF,
  );

  return (
    <View>
      <View accessible style={styles.row}>
        <AppText variant="captionStrong" style={styles.temperature}>
          {t('reference.chart.temperature')}
        </AppText>
        {curves.map(({ kind }) => (
          <AppText
            key={kind}
            variant="captionStrong"
            tone={CURVE_ACCENTS[kind]}
            style={styles.pressure}
          >
            {t(`reference.chart.curve.${kind}`)}
          </AppText>
        ))}
      </View>
      {[...rows].map(([temperatureF, points], rowIndex) => (
        <View
          key={temperatureF}
          accessible
          style={[styles.row, rowIndex % 2 === 0 && { backgroundColor: page }]}
        >
          <AppText variant="bodyStrong" style={styles.temperature}>
            {formatReading(t, createTemperatureReading(temperatureF))}
          </AppText>
          {points.map(({ psia }, columnIndex) => {
            const reading = createGaugeReading(psia);
            const tone = reading.unit === 'inchesHg' ? 'purple' : 'default';
            return (
              <AppText key={columnIndex} tone={tone} style={styles.pressure}>
                {formatReading(t, reading)}
              </AppText>
            );
          })}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  pressure: { flex: 3, fontVariant: ['tabular-nums'], textAlign: 'right' },
  row: {
    alignItems: 'center',
    borderRadius: spacing.sm,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
  },
  temperature: { flex: 2 },
});
