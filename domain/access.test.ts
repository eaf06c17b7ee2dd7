import {
  type Access,
  type AccessRequest,
  advanceFreePass,
  getAccess,
  isFreePassComplete,
} from './access';
import { buildQuestions, getIds } from '../tests/support/domainBuilders';

describe.each<[AccessRequest, Access, Access]>([
  [{ kind: 'lesson', lesson: { order: 1 } }, 'open', 'open'],
  [{ kind: 'lesson', lesson: { order: 2 } }, 'locked', 'locked'],
  [{ kind: 'question', question: { freeTier: true } }, 'open', 'open'],
  [{ kind: 'question', question: { freeTier: false } }, 'locked', 'locked'],
  [{ kind: 'mock', examId: 'core' }, 'open', 'locked'],
  [{ kind: 'mock', examId: 't1' }, 'locked', 'locked'],
  [{ kind: 'mock', examId: 'universal' }, 'locked', 'locked'],
  [{ kind: 'paidReference' }, 'locked', 'locked'],
])('access to %j', (request, expectedBeforeMock, expectedAfterMock) => {
  it(`is ${expectedBeforeMock} on the free tier before the Core mock`, () => {
    expect(getAccess({ isPaid: false, hasStartedCoreMock: false }, request)).toBe(
      expectedBeforeMock,
    );
  });

  it(`is ${expectedAfterMock} on the free tier once the Core mock has started`, () => {
    expect(getAccess({ isPaid: false, hasStartedCoreMock: true }, request)).toBe(expectedAfterMock);
  });

  it('is open on the paid tier', () => {
    expect(getAccess({ isPaid: true, hasStartedCoreMock: true }, request)).toBe('open');
  });
});

describe('the free pass', () => {
  it.each([
    [14, false],
    [15, true],
  ])('with %d questions is complete: %s', (questionCount, expected) => {
    expect(isFreePassComplete(getIds(buildQuestions(questionCount)))).toBe(expected);
  });

  it('counts distinct questions', () => {
    expect(['q0', 'q1', 'q0'].reduce<string[]>(advanceFreePass, [])).toEqual(['q0', 'q1']);
  });

  it('restarts with the first answer after a complete pass', () => {
    expect(advanceFreePass(getIds(buildQuestions(15)), 'q3')).toEqual(['q3']);
  });
});
