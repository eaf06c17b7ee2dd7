import type { ReactElement } from 'react';

import type { PageProps } from './pageState';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListBody } from '../../components/layout/ListBody';
import { useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/selectors/base';
import { selectVisibleRuleChanges } from '../../store/selectors/reference';
import { RuleComparison } from '../shared/reference/RuleComparison';

export function RuleChangesPage({ pane }: PageProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const ruleChanges = useAppSelector(selectVisibleRuleChanges);
  return (
    <ListBody
      pane={pane}
      items={ruleChanges}
      getKey={ruleChange => ruleChange.id}
      renderItem={ruleChange => (
        <Card>
          <AppText role="heading" variant="heading">
            {ruleChange.topic[locale]}
          </AppText>
          <RuleComparison ruleChange={ruleChange} />
        </Card>
      )}
    />
  );
}
