import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateRange } from './EstimateRange';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import type { PassEstimate } from '../../domain/passEstimate';
import type { SectionId } from '../../domain/types/content';
import { useAppSelector } from '../../store/hooks';
import { selectIsPaid } from '../../store/selectors/access';
import { selectTarget } from '../../store/selectors/base';
import { selectTargetEstimate } from '../../store/selectors/readiness';

type Props = { sectionId: SectionId; estimate: PassEstimate | null };

/** Shows the `estimate` of `sectionId` above the estimate of the whole target. */
export function PassEstimates({ sectionId, estimate }: Props): ReactElement {
  const { t } = useTranslation();
  const isPaid = useAppSelector(selectIsPaid);
  const target = useAppSelector(selectTarget);
  const targetEstimate = useAppSelector(selectTargetEstimate);

  return (
    <TitledSection title={t('coach.estimate.title')}>
      <RowGroup>
        <EstimateRange
          label={t(`common.exam.${sectionId}`)}
          estimate={estimate}
          missingText={t(
            isPaid ? 'coach.estimate.sectionMissing' : 'coach.estimate.sectionMissingFree',
          )}
        />
        <EstimateRange
          label={t('coach.estimate.wholeTarget', { target: t(`common.exam.${target}`) })}
          estimate={targetEstimate}
          missingText={t('coach.estimate.targetMissing')}
        />
      </RowGroup>
      <AppText variant="caption" tone="secondary">
        {t('coach.estimate.note')}
      </AppText>
    </TitledSection>
  );
}
