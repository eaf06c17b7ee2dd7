import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CURVE_ACCENTS, formatReading } from './chartFormatting';
import { AppText } from '../../../components/AppText';
import { radii, spacing } from '../../../consts/layout';
import type { ReadingUnit } from '../../../domain/reference/readings';
import { type CurveMatch, getResultReading } from '../../../domain/reference/saturation';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { usePalette } from '../../../hooks/usePalette';

type Props = { matches: CurveMatch[]; inputUnit: ReadingUnit };

/** One tile per curve, in the curve's color, so that the tiles are also the plot's legend. */
export function LookupResult({ matches, inputUnit }: Props): ReactElement {
  const { t } = useTranslation();
  const { accents } = usePalette();
  const { hasLargeText } = useLayout();
  const hasResult = matches.some(match => match.point);
  const placeholder = t(hasResult ? 'reference.chart.offChart' : 'reference.chart.noInput');
  const tiles = matches.map(({ kind, point }) => ({
    accent: CURVE_ACCENTS[kind],
    label: t(`reference.chart.curve.${kind}`),
    text: point ? formatReading(t, getResultReading(point, inputUnit)) : placeholder,
    hasValue: point !== null,
  }));
  useAnnouncement(hasResult ? tiles.map(tile => `${tile.label}: ${tile.text}`).join('. ') : null);

  return (
    <View testID="lookup-result" style={[styles.tiles, !hasLargeText && styles.row]}>
      {tiles.map(({ accent, label, text, hasValue }) => (
        <View
          key={label}
          accessible
          style={[
            styles.tile,
            !hasLargeText && styles.cell,
            { backgroundColor: accents[accent].tint },
          ]}
        >
          <AppText centered variant="captionStrong" tone={accent}>
            {label}
          </AppText>
          <AppText centered variant={hasValue ? 'number' : 'body'}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  row: { flexDirection: 'row' },
  tile: {
    borderRadius: radii.dialog,
    justifyContent: 'center',
    minHeight: 68,
    padding: spacing.sm,
  },
  tiles: { gap: spacing.sm },
});
