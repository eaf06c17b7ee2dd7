import GaugeIcon from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadinessChart } from './ReadinessChart';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { PillLink } from '../../components/PillLink';
import { StateMessage } from '../../components/StateMessage';
import { TitledSection } from '../../components/TitledSection';
import { AREAS } from '../../consts/areas';
import { spacing } from '../../consts/layout';
import { calculateReadiness } from '../../domain/readiness';
import type { SectionId } from '../../domain/types/content';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaneWidth } from '../../hooks/usePaneWidth';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectReadinessSeries } from '../../store/selectors/activity';
import { STATUS_ACCENTS } from '../shared/readiness/statusAccents';

const CARD_INSET = 2 * (spacing.lg + 1);

export function ReadinessTrend({ sectionId }: { sectionId: SectionId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openPractice } = useStudyNavigation();
  const chartWidth = usePaneWidth() - CARD_INSET;
  const points = useAppSelector(state => selectReadinessSeries(state, sectionId));
  const { score, status } = calculateReadiness(
    useAppSelector(state => state.progress.sections[sectionId]),
  );

  const statusLink = (
    <PillLink
      accent={STATUS_ACCENTS[status]}
      icon={GaugeIcon}
      text={t('common.pair', { first: score, second: t(`coach.status.${status}`) })}
      onPress={() => navigation.navigate('Readiness', { sectionId })}
    />
  );
  return (
    <TitledSection title={t('progress.chart.title')} trailing={points.length > 0 && statusLink}>
      <Card>
        {points.length > 0 ? (
          <ReadinessChart points={points} width={chartWidth} />
        ) : (
          <>
            <StateMessage
              {...AREAS.progress}
              title={t('progress.chart.emptyTitle')}
              message={t('progress.chart.emptyMessage')}
            />
            <PillButton
              title={t('progress.chart.emptyAction')}
              onPress={() => openPractice({ sectionId, unitIds: [] })}
            />
          </>
        )}
      </Card>
    </TitledSection>
  );
}
