import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewEntry } from './useSubmittedMock';
import { Notice } from '../../components/Notice';
import { AnsweredQuestionCard } from '../shared/question/AnsweredQuestionCard';

export function ReviewEntryCard({ entry }: { entry: ReviewEntry }): ReactElement {
  const { t } = useTranslation();
  const tag = t('mock.review.number', { number: entry.number });
  if (entry.answer) return <AnsweredQuestionCard answer={entry.answer} tag={tag} />;
  return (
    <Notice
      accent="orange"
      title={t('common.pair', { first: tag, second: t('mock.removed.title') })}
      message={t('mock.removed.message')}
    />
  );
}
