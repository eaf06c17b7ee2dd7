// Usage: npm run -s content:report -- [--cue <strategy name>] [unitId ...]
import { parseArgs } from 'node:util';

import {
  findMissingRelatedRules,
  findUndefinedCitations,
  findUnusedCitations,
  isLegalCitation,
} from './checks/citations';
import { findCoverageFaults } from './checks/coverage';
import { GUESSING_SCORE_LIMIT, scoreStrategy } from './checks/guessingScore';
import { GUESSING_STRATEGIES } from './checks/guessingStrategies';
import { countLessonWords, findLessonFaults } from './checks/lessons';
import {
  coversFlammableRefrigerant,
  findNearDuplicateStems,
  dependsOnOptionOrder,
  hasNegativeStem,
  MINIMUM_FLAMMABLE_COUNT,
  MINIMUM_LEGAL_SHARE,
  NEGATIVE_STEM_SHARE_LIMIT,
} from './checks/questions';
import { findBrokenFigureReferences, findBrokenReferences } from './checks/references';
import { assertKnownValues, runCommand } from './commandLine';
import { type Pack, readPack } from './pack/readPack';
import type { Lesson, Question } from '../../domain/types/content';
import { formatPercent } from '../formatPercent';

/** An empty citation or figure file is one fault, not one fault per usage. */
function collectFaults(pack: Pack): Record<string, string[]> {
  const hasCitations = Object.keys(pack.citations).length > 0;
  return {
    'Schema faults (these records are excluded below)': pack.schemaFaults,
    'Broken references': [
      ...findBrokenReferences(pack),
      ...findMissingRelatedRules(pack),
      ...(hasCitations ? findUndefinedCitations(pack) : ['citations.json has no entries']),
      ...(pack.figures.length > 0
        ? findBrokenFigureReferences(pack)
        : ['figures.json has no entries']),
    ],
    'Unused citations': findUnusedCitations(pack),
    'Coverage faults': findCoverageFaults(pack),
    'Lesson faults': pack.lessons.flatMap(findLessonFaults),
    'Near-duplicate stems': findNearDuplicateStems(pack.questions),
    'Questions that depend on option order': pack.questions
      .filter(dependsOnOptionOrder)
      .map(({ id }) => id),
  };
}

/** Prints the faults that name one of `unitIds`, or every fault when `unitIds` is empty. */
function printFaults(pack: Pack, unitIds: readonly string[]): void {
  for (const [heading, allFaults] of Object.entries(collectFaults(pack))) {
    const faults = allFaults.filter(
      fault => unitIds.length === 0 || unitIds.some(unitId => fault.includes(unitId)),
    );
    console.log([`${heading}: ${faults.length}`, ...faults].join('\n  '));
  }
}

function printLessonStatistics(lessons: readonly Lesson[]): void {
  const wordCounts = lessons.map(countLessonWords);
  console.log(
    `\nLessons: ${lessons.length}, of ${Math.min(...wordCounts)} to ${Math.max(...wordCounts)} words`,
  );
}

function printQuestionStatistics(questions: readonly Question[]): void {
  const formatCount = (predicate: (question: Question) => boolean): string => {
    const matchCount = questions.filter(predicate).length;
    return `${matchCount} (${formatPercent(matchCount / questions.length)})`;
  };
  console.log(
    [
      `\nQuestions: ${questions.length}`,
      `Negative stems: ${formatCount(hasNegativeStem)}; bank limit ${formatPercent(NEGATIVE_STEM_SHARE_LIMIT)}`,
      `Flammable refrigerant in stem or key: ${formatCount(coversFlammableRefrigerant)}; bank minimum ${MINIMUM_FLAMMABLE_COUNT}`,
      `Citing the law: ${formatCount(({ citation }) => isLegalCitation(citation))}; bank target ${formatPercent(MINIMUM_LEGAL_SHARE)}`,
      `supportsTrueFalse: ${formatCount(question => question.supportsTrueFalse)}`,
      `freeTier: ${formatCount(question => question.freeTier)}`,
    ].join('\n  '),
  );
}

/** Prints every strategy's score, and the cued question ids of those in `detailedNames`. */
function printGuessingScores(
  questions: readonly Question[],
  detailedNames: readonly string[],
): void {
  console.log(
    `\nGuessing scores (bank limit ${formatPercent(GUESSING_SCORE_LIMIT)}; --cue "<name>" lists the cued questions)`,
  );
  for (const [name, strategy] of Object.entries(GUESSING_STRATEGIES)) {
    const score = scoreStrategy(strategy, questions);
    const applicability = `${formatPercent(score.applicableScore)} on ${score.applicableCount} applicable`;
    const warning = score.expectedScore > GUESSING_SCORE_LIMIT ? '  OVER LIMIT' : '';
    console.log(
      `  ${name.padEnd(30)}${formatPercent(score.expectedScore).padStart(6)}  (${applicability})${warning}`,
    );
    if (detailedNames.includes(name)) console.log(`    ${score.cuedQuestionIds.join(' ')}`);
  }
}

runCommand(() => {
  const { positionals: unitIds, values } = parseArgs({
    allowPositionals: true,
    options: { cue: { type: 'string', multiple: true, default: [] } },
  });
  const pack = readPack();
  assertKnownValues(
    'unitId',
    unitIds,
    pack.units.map(({ id }) => id),
  );
  assertKnownValues('cue', values.cue, Object.keys(GUESSING_STRATEGIES));

  const isSelected = (unitId: string): boolean => unitIds.length === 0 || unitIds.includes(unitId);
  const lessons = pack.lessons.filter(({ unitId }) => isSelected(unitId));
  const questions = pack.questions.filter(({ topic }) => isSelected(topic));

  printFaults(pack, unitIds);
  if (lessons.length > 0) printLessonStatistics(lessons);
  if (questions.length > 0) {
    printQuestionStatistics(questions);
    printGuessingScores(questions, values.cue);
  }
});
