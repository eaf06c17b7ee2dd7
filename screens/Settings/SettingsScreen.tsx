import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSettings } from './AboutSettings';
import { PlanSettings } from './PlanSettings';
import { RecordsSettings } from './RecordsSettings';
import { StudySettings } from './StudySettings';
import { Card } from '../../components/Card';
import { ChoicePills } from '../../components/ChoicePills';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitledSection } from '../../components/TitledSection';
import { APPEARANCES } from '../../domain/types/settings';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAppearance } from '../../store/selectors/base';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { LanguagePicker } from '../shared/settings/LanguagePicker';
import { TargetPicker } from '../shared/settings/TargetPicker';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const appearanceChoices = APPEARANCES.map(value => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));
  return (
    <Screen isColumn>
      <ScreenHeader title={t('settings.title')} accent="green" onBack={navigation.goBack} />
      <ScrollBody>
        <TargetPicker />
        <StudySettings />
        <TitledSection title={t('settings.display')}>
          <Card>
            <LanguagePicker />
            <ChoicePills
              label={t('settings.appearance')}
              choices={appearanceChoices}
              value={appearance}
              onChange={value => dispatch(settingsChanged({ appearance: value }))}
            />
          </Card>
        </TitledSection>
        <PlanSettings />
        <RecordsSettings />
        <AboutSettings />
      </ScrollBody>
    </Screen>
  );
}
