import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { LabelledBar } from './LabelledBar';
import { sumValues } from '../domain/collections';
import type { Coverage } from '../domain/coverage';

export function SeenQuestionsCard({ units }: { units: readonly Coverage[] }): ReactElement {
  const { t } = useTranslation();
  const seenCount = sumValues(units.map(unit => unit.seenCount));
  const total = sumValues(units.map(unit => unit.questionCount));
  return (
    <Card>
      <LabelledBar
        label={t('practice.seenTitle')}
        value={t('common.countOf', { number: seenCount, total })}
        fraction={seenCount / Math.max(1, total)}
        accent="blue"
      />
    </Card>
  );
}
