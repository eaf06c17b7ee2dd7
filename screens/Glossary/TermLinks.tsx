import { createSelector } from '@reduxjs/toolkit';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TermSheet } from './TermSheet';
import { Row } from '../../components/Stack';
import { PillLink } from '../../components/StatusPill';
import { buildGlossaryIndex, findUsedTerms } from '../../domain/reference/glossary';
import type { GlossaryTerm } from '../../domain/reference/types';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

const selectGlossaryIndex = createSelector([selectCatalog], catalog =>
  buildGlossaryIndex(catalog.reference.loadGlossary()),
);

type Props = { text: string; maxCount: number };

/** Links to the most specific glossary terms that the English `text` uses. */
export function TermLinks({ text, maxCount }: Props): ReactElement | null {
  const { t } = useTranslation();
  const glossaryIndex = useAppSelector(selectGlossaryIndex);
  const [openTerm, setOpenTerm] = useState<GlossaryTerm | null>(null);
  const terms = findUsedTerms(glossaryIndex, text).slice(0, maxCount);
  if (terms.length === 0) return null;

  return (
    <Row wrap>
      {terms.map(term => (
        <PillLink
          key={term.id}
          icon={LanguagesIcon}
          accent="purple"
          text={term.term.en}
          label={t('reference.glossary.termLabel', { term: term.term.en })}
          onPress={() => setOpenTerm(term)}
        />
      ))}
      {openTerm && <TermSheet term={openTerm} onClose={() => setOpenTerm(null)} />}
    </Row>
  );
}
