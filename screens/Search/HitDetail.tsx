import type { ReactElement } from 'react';

import type { SearchHit } from './searchIndex';
import { AppText } from '../../components/AppText';
import { parseLessonCard } from '../../domain/lessonCards';
import { extractPassages, removeListNumber } from '../../domain/reference/plainText';
import { findBestPassage } from '../../domain/reference/searchTokens';
import { useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/selectors/base';
import { KeyNumberValue } from '../shared/reference/KeyNumberValue';
import { RefrigerantProperties } from '../shared/reference/RefrigerantProperties';
import { RuleComparison } from '../shared/reference/RuleComparison';

function extractBodyPassages(markdown: string): string[] {
  const { leadingText, trailingText } = parseLessonCard(markdown);
  return [leadingText, trailingText].flatMap(extractPassages).map(removeListNumber);
}

function Snippet({ text }: { text: string | undefined }): ReactElement | null {
  if (text === undefined) return null;
  return (
    <AppText variant="caption" tone="secondary" numberOfLines={3}>
      {text}
    </AppText>
  );
}

/** What an open result shows under its title. A question shows nothing until it is answered. */
export function HitDetail({ hit: { item, tokens } }: { hit: SearchHit }): ReactElement | null {
  const locale = useAppSelector(selectLocale);
  switch (item.kind) {
    case 'term':
      return <Snippet text={item.term.definition[locale]} />;
    case 'lesson':
      return (
        <Snippet text={findBestPassage(item.lesson.cards.flatMap(extractBodyPassages), tokens)} />
      );
    case 'keyNumber':
      return <KeyNumberValue keyNumber={item.keyNumber} />;
    case 'ruleChange':
      return <RuleComparison ruleChange={item.ruleChange} />;
    case 'refrigerant':
      return <RefrigerantProperties refrigerant={item.refrigerant} />;
    case 'question':
      return null;
  }
}
