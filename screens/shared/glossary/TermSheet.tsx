import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TermDefinition } from './TermDefinition';
import { Dialog } from '../../../components/overlays/Dialog';
import type { GlossaryTerm } from '../../../domain/reference/types';

type Props = { term: GlossaryTerm; onClose: () => void };

export function TermSheet({ term, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog isSheet title={t('reference.page.glossary.title')} onClose={onClose}>
      <TermDefinition term={term} />
    </Dialog>
  );
}
