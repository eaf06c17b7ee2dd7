import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePills } from '../../../components/ChoicePills';
import { DAILY_GOALS } from '../../../domain/types/settings';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/base';

export function DailyGoalPicker({
  onChange,
}: {
  onChange: (dailyGoal: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { dailyGoal } = useAppSelector(selectSettings);
  const choices = DAILY_GOALS.map(value => ({ value, label: String(value) }));
  return (
    <ChoicePills
      label={t('settings.dailyGoal')}
      choices={choices}
      value={dailyGoal}
      onChange={onChange}
    />
  );
}
