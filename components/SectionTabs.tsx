import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillTabs } from './PillTabs';
import type { AccentName } from '../consts/palette';
import type { SectionId } from '../domain/types/content';

type Props = {
  sectionIds: readonly SectionId[];
  value: SectionId;
  accent: AccentName;
  onChange: (sectionId: SectionId) => void;
};

export function SectionTabs({ sectionIds, ...tabProps }: Props): ReactElement {
  const { t } = useTranslation();
  const choices = sectionIds.map(value => ({ value, label: t(`common.exam.${value}`) }));
  return <PillTabs choices={choices} {...tabProps} />;
}
