import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import {
  answerQuestion,
  buildAnswerEvents,
  getQuestion,
  parseValidBackup,
} from './support/builders';
import {
  createStoredValues,
  expectRelaunchToMatch,
  launchSession,
  omitSnapshot,
  type Records,
  type Session,
} from './support/session';
import { DAILY_GOALS, LOCALES, TARGETS } from '../../domain/types/settings';
import { PRODUCT_IDS } from '../../services/billing/BillingService';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { finishLightningRun, toggleBookmark } from '../../store/thunks/answers';
import { purchaseProduct } from '../../store/thunks/billing';
import { completeLesson, viewLessonCard } from '../../store/thunks/lessons';
import {
  answerMockQuestion,
  openMockQuestion,
  startMock,
  submitMock,
  toggleMockFlag,
} from '../../store/thunks/mocks';
import { exportBackup, resetProgress, restoreBackup } from '../../store/thunks/records';
import { changeDailyGoal, completeOnboarding } from '../../store/thunks/settings';
import type { AppThunk } from '../../store/types';
import { TEST_START_TIME } from '../support/createTestServices';

const SEED = 608;
const RUN_COUNT = 60;

/** The live store is the model, and the storage is the system under test. */
type Run = { session: Session; exported?: { text: string; records: Records } };
type Command = { execute(run: Run): unknown; toString(): string };
type Arbitraries<Values> = { [Index in keyof Values]: fc.Arbitrary<Values[Index]> };

function defineCommand<Values extends unknown[]>(
  name: string,
  execute: (run: Run, ...values: Values) => unknown,
  ...arbitraries: Arbitraries<Values>
): fc.Arbitrary<Command> {
  return fc.tuple<Values>(...arbitraries).map(values => ({
    execute: run => execute(run, ...values),
    toString: () => `${name}${JSON.stringify(values)}`,
  }));
}

function defineThunkCommand<Values extends unknown[]>(
  createThunk: (...values: Values) => AppThunk<unknown>,
  ...arbitraries: Arbitraries<Values>
) {
  return defineCommand<Values>(
    createThunk.name,
    ({ session }, ...values) => session.dispatch(createThunk(...values)),
    ...arbitraries,
  );
}

/** The command acts on the oldest attempt in progress, and does nothing without one. */
function defineMockCommand<Values extends unknown[]>(
  createThunk: (attemptId: string, ...values: Values) => AppThunk,
  ...arbitraries: Arbitraries<Values>
) {
  function dispatchThunk({ session }: Run, ...values: Values) {
    const [attempt] = session.getState().progress.activeMocks;
    if (attempt) session.dispatch(createThunk(attempt.id, ...values));
  }
  return defineCommand<Values>(createThunk.name, dispatchThunk, ...arbitraries);
}

function setCapacity({ session }: Run, capacityBytes: number) {
  session.storage.faults.capacityBytes = capacityBytes;
}

async function relaunchStore(run: Run, keepsSnapshot: boolean) {
  const { session } = run;
  setCapacity(run, Infinity);
  await session.flushWrites();
  const { values } = session.storage;
  run.session = await launchSession(keepsSnapshot ? values : omitSnapshot(values));
  expect(run.session.getRecords()).toEqual(session.getRecords());
}

async function exportRecords(run: Run) {
  const { session } = run;
  expect(await session.dispatch(exportBackup())).toEqual({ corruptCount: 0 });
  run.exported = { text: session.sharedTexts.at(-1)!, records: session.getRecords() };
}

async function restoreRecords(run: Run) {
  const { session, exported } = run;
  if (!exported) return;
  const { entitlement } = session.getRecords();
  setCapacity(run, Infinity);
  await session.dispatch(restoreBackup(parseValidBackup(exported.text)));
  expect(session.getRecords()).toEqual({ ...exported.records, entitlement });
}

async function resetRecords(run: Run) {
  setCapacity(run, Infinity);
  await run.session.dispatch(resetProgress());
  run.session.dispatch(completeOnboarding());
}

const questionIndex = fc.nat(119);
const mockQuestionIndex = fc.nat(24);
const lessonId = fc.constantFrom('core-alpha-l1', 't2-beta-l2');
const answerOptions = fc.record({
  mode: fc.constantFrom('practice', 'lesson', 'lightning', 'weak', 'review'),
  correct: fc.boolean(),
  isTrueFalse: fc.boolean(),
});
const settingsChange = fc.record({
  target: fc.constantFrom(...TARGETS),
  locale: fc.constantFrom(...LOCALES),
  reminderTime: fc.constantFrom(null, '06:30'),
  examDate: fc.constantFrom(null, '2027-06-01'),
});

const frequentCommand = fc.oneof(
  defineThunkCommand(answerQuestion, questionIndex, answerOptions),
  defineMockCommand(answerMockQuestion, mockQuestionIndex, fc.nat(3)),
  defineCommand(
    'moveClock',
    (_, hours: number) => jest.setSystemTime(Date.now() + hours * millisecondsInHour),
    fc.integer({ min: -48, max: 72 }),
  ),
);

const occasionalCommand = fc.oneof(
  defineThunkCommand(
    toggleBookmark,
    questionIndex.map(index => getQuestion(index).id),
  ),
  defineThunkCommand(viewLessonCard, lessonId, fc.nat(2)),
  defineThunkCommand(completeLesson, lessonId, fc.nat(3)),
  defineThunkCommand(finishLightningRun, fc.nat(30)),
  defineThunkCommand(changeDailyGoal, fc.constantFrom(...DAILY_GOALS)),
  defineThunkCommand(purchaseProduct, fc.constantFrom(...Object.values(PRODUCT_IDS))),
  defineThunkCommand(startMock, fc.constantFrom('core', 't1', 'universal')),
  defineMockCommand(openMockQuestion, mockQuestionIndex),
  defineMockCommand(toggleMockFlag, mockQuestionIndex),
  defineMockCommand(submitMock),
  defineCommand(
    'changeSettings',
    ({ session }, change) => session.dispatch(settingsChanged(change)),
    settingsChange,
  ),
  defineCommand('setCapacity', setCapacity, fc.constantFrom(0, 10_000_000)),
  defineCommand('relaunchStore', relaunchStore, fc.constant(true)),
  defineCommand('relaunchStore', relaunchStore, fc.constant(false)),
  defineCommand('exportRecords', exportRecords),
  fc.oneof(
    defineCommand('restoreRecords', restoreRecords),
    defineCommand('resetRecords', resetRecords),
  ),
);

it('reloads the live state after any sequence of actions, clock changes and relaunches', async () => {
  // The longer logs end just before a chunk boundary.
  const initialEventCount = fc.constantFrom(0, 85, 99, 195);
  const commandList = fc.array(fc.oneof(frequentCommand, occasionalCommand), {
    maxLength: 150,
    size: 'max',
  });

  const property = fc.asyncProperty(initialEventCount, commandList, async (count, commands) => {
    jest.useFakeTimers({ now: TEST_START_TIME });
    const values = await createStoredValues({ events: buildAnswerEvents(count) });
    const run: Run = { session: await launchSession(values) };

    for (const command of commands) await command.execute(run);

    setCapacity(run, Infinity);
    await expectRelaunchToMatch(run.session);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
