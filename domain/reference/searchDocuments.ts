import { extractPassages } from './plainText';
import type { GlossaryTerm, KeyNumber, LocalizedText, Refrigerant, RuleChange } from './types';
import { type AccessContext, getAccess } from '../access';
import type { Lesson, Question, SectionId } from '../types/content';

export type SearchItem =
  | { kind: 'term'; term: GlossaryTerm }
  | { kind: 'lesson'; lesson: Lesson }
  | { kind: 'keyNumber'; keyNumber: KeyNumber }
  | { kind: 'ruleChange'; ruleChange: RuleChange }
  | { kind: 'refrigerant'; refrigerant: Refrigerant }
  | { kind: 'question'; question: Question };

type IndexedFields = { id: string; title: string; body: string };

export type SearchDocument = IndexedFields & { item: SearchItem; isLocked: boolean };

const SECTION_NAMES: Record<SectionId, LocalizedText> = {
  core: { en: 'Core', es: 'Core' },
  t1: { en: 'Type I', es: 'Tipo I' },
  t2: { en: 'Type II', es: 'Tipo II' },
  t3: { en: 'Type III', es: 'Tipo III' },
};

/** The same on every card, so that "r22 gwp" finds a locked one and discloses no value. */
const REFRIGERANT_LABELS: LocalizedText = {
  en: 'refrigerant safety class ODP GWP pressure oil',
  es: 'refrigerante clase seguridad presión aceite',
};

/** Omits an appendix and a test topic, whose names can disclose an answer. */
function extractCitedSection(citation: string): string {
  return /^\d[^,(]+(, Subpart \w)?/.exec(citation)?.[0] ?? '';
}

function joinLanguages(...texts: (LocalizedText | undefined)[]): string {
  return texts.flatMap(text => (text ? [text.en, text.es] : [])).join(' ');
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
      const { id, sectionId, label, group, value, citation } = item.keyNumber;
      const title = joinLanguages(label);
      const body = `${joinLanguages(SECTION_NAMES[sectionId], group)} ${extractCitedSection(citation)}`;
      return { id, title, body, answer: joinLanguages(value) };
    }
    case 'ruleChange': {
      const { id, topic, oldClaim, currentRule, citation } = item.ruleChange;
      const title = joinLanguages(topic);
      const body = extractCitedSection(citation);
      return { id, title, body, answer: joinLanguages(oldClaim, currentRule) };
    }
    case 'refrigerant': {
      const { id, commonName, family, safetyClass, odp, gwp, oil, status } = item.refrigerant;
      const title = `${id} ${joinLanguages(commonName)}`;
      const families = family === 'hfcHfoBlend' ? 'hfc hfo' : family;
      const answer = [families, safetyClass, odp, gwp, joinLanguages(oil, status)].join(' ');
      return { id, title, body: joinLanguages(REFRIGERANT_LABELS), answer };
    }
    case 'question': {
      const { id, stem, explanation, citation } = item.question;
      return { id, title: stem, body: extractCitedSection(citation), answer: explanation };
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
