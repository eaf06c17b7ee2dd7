import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelledBar } from './LabelledBar';
import { calculateLevelStartXp } from '../domain/xp';

export function LevelBar({ level, xp }: { level: number; xp: number }): ReactElement {
  const { t } = useTranslation();
  const startXp = calculateLevelStartXp(level);
  const nextXp = calculateLevelStartXp(level + 1);
  return (
    <LabelledBar
      label={t('common.level', { level })}
      value={t('common.levelXp', { xp, nextXp })}
      fraction={(xp - startXp) / (nextXp - startXp)}
      accent="purple"
    />
  );
}
