import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { Row, Stack } from '../../../components/Stack';
import type { RuleChange } from '../../../domain/reference/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLocale } from '../../../store/selectors/base';
import { CitationLink } from '../CitationLink';

export function RuleComparison({ ruleChange }: { ruleChange: RuleChange }): ReactElement {
  const { t } = useTranslation();
  const locale = useAppSelector(selectLocale);
  return (
    <Stack gap="sm">
      <Notice
        accent="gray"
        icon={XIcon}
        title={t('reference.ruleChanges.oldClaim')}
        message={ruleChange.oldClaim[locale]}
      />
      <Notice
        accent="green"
        icon={CheckIcon}
        title={t('reference.ruleChanges.currentRule')}
        message={ruleChange.currentRule[locale]}
      />
      <Row>
        <CitationLink citation={ruleChange.citation} />
      </Row>
    </Stack>
  );
}
