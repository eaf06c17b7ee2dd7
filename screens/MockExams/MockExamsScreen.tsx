import HistoryIcon from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MockExamRow } from './MockExamRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListBody } from '../../components/layout/ListBody';
import { PaneRow } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RowGroup } from '../../components/RowGroup';
import { Stack } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';
import { TitledSection } from '../../components/TitledSection';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectSubmittedMocks, selectVisibleMockExamIds } from '../../store/selectors/mocks';
import { MockHistoryRow } from '../shared/mockScores/MockHistoryRow';

export function MockExamsScreen({ navigation }: ScreenProps<'MockExams'>): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const examIds = useAppSelector(selectVisibleMockExamIds);
  const summaries = useAppSelector(selectSubmittedMocks);

  const exams = (
    <TitledSection title={t('mock.chooseExam')}>
      <RowGroup>
        {examIds.map(examId => (
          <MockExamRow key={examId} examId={examId} />
        ))}
      </RowGroup>
    </TitledSection>
  );
  const listHeader = (
    <Stack gap="lg">
      {!isTwoPane && exams}
      <AppText role="heading" variant="heading">
        {t('mock.pastAttempts')}
      </AppText>
    </Stack>
  );
  const emptyState = (
    <Card>
      <StateMessage
        icon={HistoryIcon}
        accent="purple"
        title={t('mock.noAttempts')}
        message={t('mock.noAttemptsHint')}
      />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader title={t('common.area.mock')} accent="purple" onBack={navigation.goBack} />
      <PaneRow
        left={isTwoPane && <ScrollBody pane="left">{exams}</ScrollBody>}
        right={
          <ListBody
            pane={isTwoPane ? 'right' : undefined}
            items={summaries}
            header={listHeader}
            empty={emptyState}
            getKey={summary => summary.id}
            renderItem={summary => (
              <RowGroup>
                <MockHistoryRow summary={summary} />
              </RowGroup>
            )}
          />
        }
      />
    </Screen>
  );
}
