import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { HitCard } from './HitCard';
import type { SearchHit } from './searchIndex';
import { ListBody } from '../../components/layout/ListBody';
import type { GlossaryTerm } from '../../domain/reference/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { TermSheet } from '../shared/glossary/TermSheet';

type Props = { hits: SearchHit[]; header: ReactElement };

export function HitList({ hits, header }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { openLesson } = useStudyNavigation();
  const [openTerm, setOpenTerm] = useState<GlossaryTerm | null>(null);

  /** Returns undefined for a hit whose card already shows all of its content. */
  function getPressHandler({ item, isLocked }: SearchHit): (() => void) | undefined {
    if (item.kind === 'lesson') {
      return () => openLesson({ lessonId: item.lesson.id, returnsToCaller: true });
    }
    if (isLocked) return () => navigation.navigate('Paywall');
    if (item.kind === 'question') {
      return () => navigation.navigate('SearchQuestion', { questionId: item.question.id });
    }
    if (item.kind !== 'term') return undefined;
    return () => {
      Keyboard.dismiss();
      setOpenTerm(item.term);
    };
  }

  return (
    <>
      <ListBody
        header={header}
        items={hits}
        getKey={hit => hit.id}
        renderItem={hit => <HitCard hit={hit} onPress={getPressHandler(hit)} />}
      />
      {openTerm && <TermSheet term={openTerm} onClose={() => setOpenTerm(null)} />}
    </>
  );
}
