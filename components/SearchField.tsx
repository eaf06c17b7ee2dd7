import { Input } from '@rneui/themed';
import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

type Props = {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
};

export function SearchField({ label, value, autoFocus, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <RoundButton
      plain
      icon={XIcon}
      label={t('reference.search.clear')}
      onPress={() => onChange('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      disableFullscreenUI
      returnKeyType="search"
      leftIcon={<Icon icon={SearchIcon} tone="secondary" />}
      rightIcon={value === '' ? undefined : clearButton}
    />
  );
}
