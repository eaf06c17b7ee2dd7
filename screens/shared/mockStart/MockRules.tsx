import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import SaveIcon from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { AREAS } from '../../../consts/areas';
import { MOCK_SECTION_SIZE } from '../../../domain/mockExam';
import { MOCK_PASS_COUNT } from '../../../domain/mockGrading';

type Props = { questionCount: number; isFreeAttempt: boolean };

export function MockRules({ questionCount, isFreeAttempt }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <ListRow
          leading={AREAS.mock}
          title={t('common.questionCount', { count: questionCount })}
          subtitle={t('mock.rules.passMark', {
            passCount: MOCK_PASS_COUNT,
            total: MOCK_SECTION_SIZE,
          })}
        />
        <ListRow
          leading={{ icon: EyeOffIcon, accent: 'purple' }}
          title={t('mock.rules.noFeedback')}
          subtitle={t('mock.rules.noFeedbackHint')}
        />
        <ListRow
          leading={{ icon: SaveIcon, accent: 'purple' }}
          title={t('mock.rules.noTimeLimit')}
          subtitle={t('mock.rules.noTimeLimitHint')}
        />
      </View>
      {isFreeAttempt && <Notice accent="blue" message={t('mock.rules.freeAttempt')} />}
    </>
  );
}
