import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findQuestions } from '../../content/catalog';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';
import { selectIsAtFreeLimit } from '../../store/selectors/queues';
import { QuestionSequence } from '../shared/question/QuestionSequence';

/** Presents `questionId` in `practice` mode, so its answer counts toward the free limit. */
export function SearchQuestionScreen({
  route,
  navigation,
}: ScreenProps<'SearchQuestion'>): ReactElement {
  const { t } = useTranslation();
  const catalog = useAppSelector(selectCatalog);
  const isAtFreeLimit = useAppSelector(selectIsAtFreeLimit);
  return (
    <QuestionSequence
      questions={findQuestions(catalog, [route.params.questionId])}
      mode="practice"
      title={t('common.area.practice')}
      onFinish={() => (isAtFreeLimit ? navigation.replace('Paywall') : navigation.popTo('Search'))}
    />
  );
}
