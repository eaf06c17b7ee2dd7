import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '../../components/RoundButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RoundButton
      icon={SearchIcon}
      label={t('reference.search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
