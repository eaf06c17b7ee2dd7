import LanguagesIcon from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePills } from '../../../components/ChoicePills';
import { Notice } from '../../../components/Notice';
import type { Choice } from '../../../components/PillTabs';
import { Stack } from '../../../components/Stack';
import type { Locale } from '../../../domain/types/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLocale } from '../../../store/selectors/base';
import { settingsChanged } from '../../../store/slices/settingsSlice';

/** Each language is named in itself, so that a reader can find it from the other one. */
const LANGUAGE_CHOICES: Choice<Locale>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectLocale);
  return (
    <Stack gap="sm">
      <ChoicePills
        label={t('settings.language')}
        choices={LANGUAGE_CHOICES}
        value={locale}
        onChange={value => dispatch(settingsChanged({ locale: value }))}
      />
      {locale !== 'en' && (
        <Notice accent="blue" icon={LanguagesIcon} message={t('settings.englishContentNote')} />
      )}
    </Stack>
  );
}
