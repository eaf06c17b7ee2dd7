import { extractPassages } from './plainText';
import type { GlossaryTerm, KeyNumber, LocalizedText, RuleChange } from './types';
import { type AccessContext, getAccess } from '../access';
import type { Lesson, Question } from '../types/content';

export type SearchItem =
  | { kind: 'term'; term: GlossaryTerm }
  | { kind: 'lesson'; lesson: Lesson }
  | { kind: 'keyNumber'; keyNumber: KeyNumber }
  | { kind: 'ruleChange'; ruleChange: RuleChange }
  | { kind: 'question'; question: Question };

type IndexedFields = { id: string; title: string; body: string };

export type SearchDocument = IndexedFields & { item: SearchItem; isLocked: boolean };

function joinLanguages(...texts: LocalizedText[]): string {
  return texts.flatMap(({ en, es }) => [en, es]).join(' ');
}

function isItemLocked(item: SearchItem, access: AccessContext): boolean {
  if (item.kind === 'term') return false;
  const isStudyItem = item.kind === 'lesson' || item.kind === 'question';
  return getAccess(access, isStudyItem ? item : { kind: 'paidReference' }) === 'locked';
}

/** `answer` is the text that a match on a locked item would disclose. */
function extractFields(item: SearchItem): IndexedFields & { answer?: string } {
  switch (item.kind) {
    case 'term': {
      const { id, term, aliases, definition } = item.term;
      const body = [...aliases, joinLanguages(definition)].join(' ');
      return { id, title: joinLanguages(term), body };
    }
    case 'lesson': {
      const { id, title, cards } = item.lesson;
      return { id, title, body: cards.flatMap(extractPassages).join(' ') };
    }
    case 'keyNumber': {
      const { id, label, group, value } = item.keyNumber;
      const title = joinLanguages(label);
      return { id, title, body: joinLanguages(group), answer: joinLanguages(value) };
    }
    case 'ruleChange': {
      const { id, topic, oldClaim, currentRule } = item.ruleChange;
      const title = joinLanguages(topic);
      return { id, title, body: '', answer: joinLanguages(oldClaim, currentRule) };
    }
    case 'question': {
      const { id, stem, explanation } = item.question;
      return { id, title: stem, body: '', answer: explanation };
    }
  }
}

export function buildSearchDocument(item: SearchItem, access: AccessContext): SearchDocument {
  const isLocked = isItemLocked(item, access);
  const { id, title, body, answer = '' } = extractFields(item);
  return {
    id: `${item.kind}:${id}`,
    title,
    body: isLocked ? body : `${body} ${answer}`,
    item,
    isLocked,
  };
}
