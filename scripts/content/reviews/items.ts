import { formatBlindQuestion, formatFigure, formatLesson, formatQuestion } from './formatting';
import { hashFigure, hashForBlindSolve, hashForSourceCheck } from './hashing';
import type { ReviewKind } from './schemas';
import type { Question } from '../../../domain/types/content';
import type { Pack } from '../pack/readPack';

export type ReviewItem = {
  itemId: string;
  kind: ReviewKind;
  /** Base name of the file in `content/reviews/` that holds the item's records. */
  group: string;
  contentHash: string;
  /** The text shown to the reviewing model. */
  text: string;
};

export type BlindSolveItem = ReviewItem & { question: Question };

export function listReviewGroups({ units }: Pack): string[] {
  return [...units.map(({ id }) => id), 'citations', 'figures', 'reference'];
}

export function listBlindSolveItems({ questions }: Pack): BlindSolveItem[] {
  return questions.map(question => ({
    itemId: question.id,
    kind: 'blind-solve',
    group: question.topic,
    contentHash: hashForBlindSolve(question),
    text: formatBlindQuestion(question),
    question,
  }));
}

/** A reference record's `itemId` is `<file base name>/<id>`, because ids are unique per file only. */
export function listSourceCheckItems(pack: Pack): ReviewItem[] {
  const items = [
    ...pack.lessons.map(lesson => ({
      itemId: lesson.id,
      group: lesson.unitId,
      contentHash: hashForSourceCheck(lesson),
      text: formatLesson(lesson),
    })),
    ...pack.questions.map(question => ({
      itemId: question.id,
      group: question.topic,
      contentHash: hashForSourceCheck(question),
      text: formatQuestion(question),
    })),
    ...Object.entries(pack.citations).map(([itemId, citation]) => ({
      itemId,
      group: 'citations',
      contentHash: hashForSourceCheck(citation),
      text: JSON.stringify(citation),
    })),
    ...pack.figures.map(figure => ({
      itemId: figure.id,
      group: 'figures',
      contentHash: hashFigure(figure),
      text: formatFigure(figure),
    })),
    ...Object.entries(pack.reference).flatMap(([baseName, records]) =>
      records.map(record => ({
        itemId: `${baseName}/${record.id}`,
        group: 'reference',
        contentHash: hashForSourceCheck(record),
        text: JSON.stringify({ ...record, id: undefined }),
      })),
    ),
  ];
  return items.map(item => ({ ...item, kind: 'source-check' }));
}

export function listReviewItems(pack: Pack, kind: ReviewKind): ReviewItem[] {
  return kind === 'blind-solve' ? listBlindSolveItems(pack) : listSourceCheckItems(pack);
}
