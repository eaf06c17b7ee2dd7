import { parseISO } from 'date-fns/parseISO';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ScaleIcon from 'lucide-react-native/icons/scale';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

const DOCUMENT_ICONS = { sources: ScaleIcon, terms: FileTextIcon, privacy: ShieldCheckIcon };

export function AboutSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contentVersion, rulesCheckedOn } = useAppSelector(selectCatalog).manifest;
  return (
    <TitledSection title={t('settings.about')}>
      <Card>
        <AppText>{t('legal.disclaimer')}</AppText>
        <AppText tone="secondary">{t('settings.coverage')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('settings.contentVersion', { contentVersion, date: parseISO(rulesCheckedOn) })}
        </AppText>
      </Card>
      <RowGroup>
        {(['sources', 'terms', 'privacy'] as const).map(document => (
          <ListRow
            key={document}
            leading={{ icon: DOCUMENT_ICONS[document], accent: 'blue' }}
            title={t(`legal.${document}.title`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
