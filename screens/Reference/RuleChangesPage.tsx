import type { ReactElement } from 'react';

import type { PageProps } from './pageState';
import { ReferenceList } from './ReferenceList';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/selectors/base';
import { selectVisibleRuleChanges } from '../../store/selectors/reference';
import { RuleComparison } from '../shared/reference/RuleComparison';

export function RuleChangesPage(pageProps: PageProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const ruleChanges = useAppSelector(selectVisibleRuleChanges);
  return (
    <ReferenceList
      {...pageProps}
      listId="ruleChanges"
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
