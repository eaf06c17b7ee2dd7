import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../consts/layout';
import type { AccentName } from '../../consts/palette';
import { getPassOutlook, type PassEstimate, type PassOutlook } from '../../domain/passEstimate';

const OUTLOOK_ACCENTS: Record<PassOutlook, AccentName> = {
  unlikely: 'red',
  uncertain: 'orange',
  likely: 'yellow',
  veryLikely: 'green',
};

/** An estimate is never shown as 0% or 100%, which would read as a certainty. */
function convertToDisplayPercent(probability: number): number {
  return Math.min(99, Math.max(1, Math.round(probability * 100)));
}

type Props = { label: string; estimate: PassEstimate | null; missingText: string };

export function EstimateRange({ label, estimate, missingText }: Props): ReactElement {
  const { t } = useTranslation();
  if (!estimate) return <ListRow title={label} subtitle={missingText} />;

  const outlook = getPassOutlook(estimate);
  const accent = OUTLOOK_ACCENTS[outlook];
  const low = convertToDisplayPercent(estimate.low);
  const high = convertToDisplayPercent(estimate.high);
  return (
    <View accessible style={styles.container}>
      <Row spread wrap>
        <AppText>{label}</AppText>
        <StatusPill accent={accent} text={t(`coach.outlook.${outlook}`)} />
      </Row>
      <AppText variant="number">
        {low === high
          ? t('coach.estimate.about', { percent: low })
          : t('coach.estimate.range', { low, high })}
      </AppText>
      <ProgressBar startFraction={(low - 1) / 100} fraction={(high + 1) / 100} accent={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.lg, paddingTop: spacing.md },
});
