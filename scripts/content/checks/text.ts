const STOP_WORDS = new Set(
  (
    'a an and are as at be by can do does for from has have how in into is it its of on or ' +
    'should that the their them then they this to was what when which why will with you your'
  ).split(' '),
);

/** Returns the lowercase words of `text` without stop words or a plural "s". "R-410A" is one word. */
export function extractKeywords(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z0-9]+(?:[-.,][a-z0-9]+)*/g) ?? [];
  return new Set(
    words.filter(word => !STOP_WORDS.has(word)).map(word => word.replace(/(?<=[a-z]{3})s$/, '')),
  );
}

export function countSharedKeywords(left: ReadonlySet<string>, right: ReadonlySet<string>): number {
  return [...left].filter(keyword => right.has(keyword)).length;
}

/** Returns the Jaccard index of two keyword sets: 0 when disjoint, 1 when equal. */
export function calculateSimilarity(left: ReadonlySet<string>, right: ReadonlySet<string>): number {
  const sharedCount = countSharedKeywords(left, right);
  return sharedCount === 0 ? 0 : sharedCount / (left.size + right.size - sharedCount);
}
