import type { Pack } from '../pack/readPack';

type CitationUsage = { itemId: string; citation: string };

export function isLegalCitation(citation: string): boolean {
  return /^\d+ (CFR|U\.S\.C\.) /.test(citation);
}

/** Whether `url` is on a US government host. */
export function isOfficialUrl(url: string): boolean {
  return new URL(url).hostname.endsWith('.gov');
}

function buildUsages(itemId: string, citations: (string | undefined)[]): CitationUsage[] {
  return citations.flatMap(citation => (citation ? { itemId, citation } : []));
}

function listCitationUsages({ questions, reference }: Pack): CitationUsage[] {
  const { keyNumbers, ruleChanges, examDay, refrigerants } = reference;
  return [
    ...questions.flatMap(({ id, citation, relatedRule }) =>
      buildUsages(id, [citation, relatedRule]),
    ),
    ...[...keyNumbers, ...ruleChanges, ...examDay].flatMap(({ id, citation }) =>
      buildUsages(id, [citation]),
    ),
    ...refrigerants.flatMap(({ id, citations }) => buildUsages(id, citations)),
  ];
}

export function findUndefinedCitations(pack: Pack): string[] {
  return listCitationUsages(pack)
    .filter(({ citation }) => !(citation in pack.citations))
    .map(({ itemId, citation }) => `${itemId}: "${citation}" is not in citations.json`);
}

export function findUnusedCitations(pack: Pack): string[] {
  const usedCitations = new Set(listCitationUsages(pack).map(({ citation }) => citation));
  return Object.keys(pack.citations).filter(citation => !usedCitations.has(citation));
}

/** Describes each question that cites guidance without naming a law in `relatedRule`. */
export function findMissingRelatedRules({ questions }: Pack): string[] {
  return questions
    .filter(({ citation, relatedRule }) => !isLegalCitation(relatedRule ?? citation))
    .map(({ id }) => `${id}: relatedRule must be a CFR or U.S.C. citation`);
}
