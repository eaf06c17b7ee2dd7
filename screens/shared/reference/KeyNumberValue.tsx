import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import type { KeyNumber } from '../../../domain/reference/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLocale } from '../../../store/selectors/base';
import { CitationLink } from '../CitationLink';

export function KeyNumberValue({ keyNumber }: { keyNumber: KeyNumber }): ReactElement {
  const locale = useAppSelector(selectLocale);
  return (
    <Row spread wrap>
      <AppText variant="stem">{keyNumber.value[locale]}</AppText>
      <CitationLink citation={keyNumber.citation} />
    </Row>
  );
}
