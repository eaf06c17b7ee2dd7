import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitledSection } from '../../components/TitledSection';
import { EPA_SECTION_608_URL } from '../../consts/links';
import type { ScreenProps } from '../../navigation/types';
import { LinkButton } from '../shared/LinkButton';

export function LegalScreen({ route, navigation }: ScreenProps<'Legal'>): ReactElement {
  const { document } = route.params;
  const { t } = useTranslation();
  const sections = t(`legal.${document}.sections`, { returnObjects: true });
  return (
    <Screen isColumn>
      <ScreenHeader
        title={t(`legal.${document}.title`)}
        accent="green"
        onBack={navigation.goBack}
      />
      <ScrollBody>
        {sections.map(({ heading, text }) => (
          <Card key={heading}>
            <TitledSection title={heading}>
              <AppText>{text}</AppText>
            </TitledSection>
          </Card>
        ))}
        {document === 'sources' && (
          <LinkButton title={t('legal.openEpa')} url={EPA_SECTION_608_URL} />
        )}
      </ScrollBody>
    </Screen>
  );
}
