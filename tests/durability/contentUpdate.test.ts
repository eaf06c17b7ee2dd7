import { buildPackWithout, storeCoreMock } from './support/builders';
import { loadRecords, openSession } from './support/session';
import { bundledPack } from '../../content/bundledPack';
import { loadCatalog } from '../../content/catalog';
import { eventSchema } from '../../database/schemas';
import { createFaultyStorage } from '../../dev/storage-fake';
import { readSubmittedMock, submitMock } from '../../store/thunks/mocks';

async function launchWithoutFirstQuestion(status: 'in_progress' | 'submitted') {
  const mock = await storeCoreMock(status);
  const storage = createFaultyStorage(new Map(mock.values));
  return {
    ...mock,
    session: await openSession(storage, {}, buildPackWithout(mock.attempt.questionIds[0]!)),
  };
}

it('grades the answer to a removed question in an attempt in progress', async () => {
  const { session, attempt } = await launchWithoutFirstQuestion('in_progress');

  session.dispatch(submitMock(attempt.id));

  const gradedAttempt = await session.dispatch(readSubmittedMock(attempt.id));
  expect(gradedAttempt?.sectionScores).toEqual([{ sectionId: 'core', correct: 18, passed: true }]);
});

it('changes no record when a question of a submitted attempt is removed', async () => {
  const { session, values } = await launchWithoutFirstQuestion('submitted');

  expect(session.getRecords()).toEqual(await loadRecords(values));
});

it('accepts every bundled question id and lesson id in a stored event', () => {
  const { questions, lessons } = loadCatalog(bundledPack, () => {});
  const at = '2027-03-10T17:00:00.000Z';
  const events = [
    ...questions.map(({ id }) => ({ type: 'bookmarkChanged', questionId: id, bookmarked: true })),
    ...lessons.map(({ id }) => ({ type: 'lessonCardViewed', lessonId: id, cardIndex: 0, at })),
  ];

  expect(events.filter(event => !eventSchema.safeParse(event).success)).toEqual([]);
});
