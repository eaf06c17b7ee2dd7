import { createSelector } from '@reduxjs/toolkit';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TermSheet } from './TermSheet';
import { useSheetSetter } from '../../../components/overlays/SheetProvider';
import { PillLink } from '../../../components/PillLink';
import { Row } from '../../../components/Stack';
import { buildGlossaryIndex, findUsedTerms } from '../../../domain/reference/glossary';
import { useAppSelector } from '../../../store/hooks';
import { selectCatalog } from '../../../store/selectors/base';

const selectGlossaryIndex = createSelector([selectCatalog], catalog =>
  buildGlossaryIndex(catalog.reference.loadGlossary()),
);

type Props = { text: string; maxCount: number };

/** Links to the most specific glossary terms that the English `text` uses. */
export function TermLinks({ text, maxCount }: Props): ReactElement | null {
  const { t } = useTranslation();
  const glossaryIndex = useAppSelector(selectGlossaryIndex);
  const setSheet = useSheetSetter();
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
          onPress={() => setSheet(<TermSheet term={term} onClose={() => setSheet(null)} />)}
        />
      ))}
    </Row>
  );
}
