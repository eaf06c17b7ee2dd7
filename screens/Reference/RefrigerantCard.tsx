import { useRecyclingState } from '@shopify/flash-list';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillLink } from '../../components/PillLink';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import type { AccentName } from '../../consts/palette';
import type { Refrigerant } from '../../domain/reference/types';
import { useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/selectors/base';
import { CitationLink } from '../shared/CitationLink';
import { formatRefrigerantTitle } from '../shared/reference/formatRefrigerantTitle';
import { RefrigerantProperties } from '../shared/reference/RefrigerantProperties';

const FAMILY_ACCENTS: Record<Refrigerant['family'], AccentName> = {
  cfc: 'rose',
  hcfc: 'orange',
  hfc: 'blue',
  hfo: 'green',
  hcfo: 'green',
  hfcHfoBlend: 'teal',
  hydrocarbon: 'yellow',
  inorganic: 'purple',
};

export function RefrigerantCard({ refrigerant }: { refrigerant: Refrigerant }): ReactElement {
  const { id, family } = refrigerant;
  const { t } = useTranslation();
  const locale = useAppSelector(selectLocale);
  const [areSourcesShown, setAreSourcesShown] = useRecyclingState(false, [id]);

  return (
    <Card>
      <Row spread wrap>
        <AppText role="heading" variant="number">
          {formatRefrigerantTitle(t, refrigerant, locale)}
        </AppText>
        <StatusPill
          text={t(`reference.refrigerants.family.${family}`)}
          accent={FAMILY_ACCENTS[family]}
        />
      </Row>
      <RefrigerantProperties refrigerant={refrigerant} />
      <Row wrap>
        {areSourcesShown ? (
          refrigerant.citations.map(citation => <CitationLink key={citation} citation={citation} />)
        ) : (
          <PillLink
            icon={ChevronDownIcon}
            accent="blue"
            text={t('reference.refrigerants.sources')}
            label={t('reference.refrigerants.sourcesLabel', { refrigerant: id })}
            onPress={() => setAreSourcesShown(true)}
          />
        )}
      </Row>
      {areSourcesShown && (
        <AppText variant="caption" tone="secondary">
          {t('reference.refrigerants.sourcesNote')}
        </AppText>
      )}
    </Card>
  );
}
