import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { AREAS } from '../../consts/areas';
import type { SectionId } from '../../domain/types/content';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectSubmittedMocks } from '../../store/selectors/mocks';
import { MockHistoryRow } from '../shared/mockScores/MockHistoryRow';

const MAX_MOCK_COUNT = 4;

export function RecentMocks({ sectionId }: { sectionId: SectionId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summaries = useAppSelector(selectSubmittedMocks).filter(summary =>
    summary.sectionIds.includes(sectionId),
  );
  const linkText =
    summaries.length > 0
      ? { title: t('progress.allAttempts') }
      : { title: t('mock.noAttempts'), subtitle: t('mock.noAttemptsHint'), leading: AREAS.mock };
  return (
    <TitledSection title={t('progress.mockHistory')}>
      <RowGroup>
        {summaries.slice(0, MAX_MOCK_COUNT).map(summary => (
          <MockHistoryRow key={summary.id} summary={summary} />
        ))}
        <ListRow {...linkText} onPress={() => navigation.navigate('MockExams')} />
      </RowGroup>
    </TitledSection>
  );
}
